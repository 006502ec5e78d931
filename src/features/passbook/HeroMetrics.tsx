import { Metric, MetricRow } from '@/components/ui';
import type { Rupees } from '@/domain';
import { usePrivateAmountFormatter } from '@/stores';

interface HeroMetric {
  label: string;
  amount: Rupees;
  isInterest?: boolean;
}

/** Lays out `metrics` in two columns of a `HeroCard`. */
export function HeroMetrics({ metrics }: { metrics: readonly HeroMetric[] }) {
  const formatAmount = usePrivateAmountFormatter();
  const rows = Array.from({ length: Math.ceil(metrics.length / 2) }, (_, rowIndex) =>
    metrics.slice(rowIndex * 2, rowIndex * 2 + 2),
  );
  return rows.map((row, rowIndex) => (
    <MetricRow key={rowIndex}>
      {row.map(({ label, amount, isInterest }) => (
        <Metric
          key={label}
          surface="hero"
          label={label}
          value={formatAmount(amount)}
          valueColor={isInterest ? 'heroInterest' : undefined}
        />
      ))}
    </MetricRow>
  ));
}
