import { ListGroup, ListRow, type ListRowProps } from '@/components/ui';
import { LIST_NAMES, type AppData } from '@/domain';
import { useTranslator } from '@/i18n';

const MAX_NAME_COUNT = 5;

interface RecordSummaryProps extends Pick<ListRowProps, 'icon' | 'tone'> {
  title: string;
  data: AppData;
}

/** Names the daughters in `data`, and counts each kind of record. It shows no amount. */
export function RecordSummary({ title, data, ...rowProps }: RecordSummaryProps) {
  const t = useTranslator();
  const names = data.profiles.slice(0, MAX_NAME_COUNT).map(({ name }) => name);
  if (data.profiles.length > MAX_NAME_COUNT) names.push('…');
  const counts = LIST_NAMES.filter((name) => data[name].length > 0).map((name) =>
    t(`backup.count.${name}`, { count: data[name].length }),
  );
  return (
    <ListGroup title={title}>
      <ListRow
        {...rowProps}
        title={names.join(', ') || t('backup.noProfiles')}
        subtitle={counts.join(' · ') || t('backup.onlySettings')}
      />
    </ListGroup>
  );
}
