import { Icon, ListRow, type ListRowProps } from '@/components/ui';

interface RateRowProps extends ListRowProps {
  ratePercent: number;
}

/** A rate that a press edits. */
export function RateRow({ ratePercent, valueColor = 'primary', ...rowProps }: RateRowProps) {
  return (
    <ListRow
      {...rowProps}
      value={`${ratePercent}%`}
      valueColor={valueColor}
      trailing={<Icon name="pencil-outline" size={20} color="textSecondary" />}
    />
  );
}
