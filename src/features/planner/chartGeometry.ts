import type { BalanceCurve, BalancePoint } from '@/domain';

export const CHART_HEIGHT = 96;
export const MARKER_RADIUS = 5;

const BASELINE_Y = CHART_HEIGHT - MARKER_RADIUS;

/** Scales `curve` to a chart `width` wide, inset so that no marker is clipped. */
export function computeChartGeometry({ recorded, projected }: BalanceCurve, width: number) {
  const points = [...recorded, ...projected];
  const months = points.map((point) => point.monthIndex);
  const firstMonth = Math.min(...months);
  const monthCount = Math.max(1, Math.max(...months) - firstMonth);
  const maxBalance = Math.max(1, ...points.map((point) => point.balance));
  const plotWidth = width - 2 * MARKER_RADIUS;

  function toCoordinates({ monthIndex, balance }: BalancePoint) {
    return {
      x: MARKER_RADIUS + ((monthIndex - firstMonth) / monthCount) * plotWidth,
      y: BASELINE_Y - (balance / maxBalance) * (BASELINE_Y - MARKER_RADIUS),
    };
  }

  function formatPoints(linePoints: readonly BalancePoint[]): string {
    return linePoints
      .map(toCoordinates)
      .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
      .join(' ');
  }

  return {
    recordedLine: formatPoints(recorded),
    projectedLine: formatPoints(projected),
    area: formatPoints([...points, { monthIndex: Math.max(...months), balance: 0 }]),
    marker: toCoordinates(recorded.at(-1) ?? { monthIndex: firstMonth, balance: 0 }),
  };
}
