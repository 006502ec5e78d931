import { Icon, ListGroup, ListRow } from '@/components/ui';
import { formatRupees, type DepositSchedule, type Rupees } from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';

interface ScheduleSummaryProps {
  amount: Rupees;
  schedule: DepositSchedule;
  onEdit: () => void;
}

export function ScheduleSummary({ amount, schedule, onEdit }: ScheduleSummaryProps) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  return (
    <ListGroup>
      <ListRow
        icon="repeat"
        title={t(`common.amountPerPeriod.${schedule.mode}`, { amount: formatRupees(amount) })}
        subtitle={t('transcription.repeat.period', {
          startDate: formatDate(schedule.startDate),
          endDate: formatDate(schedule.endDate),
        })}
        trailing={<Icon name="pencil-outline" size={20} color="primary" />}
        accessibilityHint={t('transcription.repeat.editScheduleHint')}
        onPress={onEdit}
      />
    </ListGroup>
  );
}
