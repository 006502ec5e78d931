import { COLORS } from '@/theme/colors';

const colors = COLORS.light;

/** A one-page document leaves a tenth of its page free, because print engines differ in scale. */
export const PAGE_STYLES = `
@page {
  size: A4;
  margin: 12mm 14mm;
  @bottom-right { content: counter(page) ' / ' counter(pages); font-size: 10px; color: ${colors.textSecondary}; }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font-size: 11.5px; line-height: 17px; color: ${colors.text}; }

header { display: flex; align-items: center; gap: 12px; }
header svg { flex: none; }
h1 { font-size: 20px; line-height: 28px; }
h2 { margin-top: 20px; font-size: 14px; line-height: 22px; break-after: avoid; }
header p, dt, th, aside { color: ${colors.textSecondary}; }

dl { display: flex; break-inside: avoid; }
dd { font-weight: 700; overflow-wrap: anywhere; white-space: pre-wrap; }
.details { flex-wrap: wrap; gap: 6px 28px; margin: 14px 0; }
.details dd { font-size: 13px; line-height: 20px; }
.figures { gap: 16px; padding: 14px 20px; border-radius: 16px; background: ${colors.hero}; }
.figures div { flex: 1 1 auto; }
.figures dt { color: ${colors.onHeroSecondary}; }
.figures dd { font-size: 21px; line-height: 28px; color: ${colors.onHero}; white-space: nowrap; }
.figures .interest { color: ${colors.heroInterest}; }

table { width: 100%; margin-top: 14px; border-collapse: separate; border-spacing: 0; }
h2 + table { margin-top: 6px; }
tr { break-inside: avoid; }
th, td { padding: 4px 7px; text-align: left; vertical-align: top; }
th { padding: 6px 7px; background: ${colors.field}; vertical-align: bottom; }
th:first-child { border-top-left-radius: 8px; }
th:last-child { border-top-right-radius: 8px; }
td { border-bottom: 1px solid ${colors.outlineVariant}; white-space: nowrap; }
td.prose { min-width: 110px; white-space: pre-wrap; overflow-wrap: anywhere; }
.amount { text-align: right; font-variant-numeric: tabular-nums; }
.amount + .prose { padding-left: 24px; }
td.interest { color: ${colors.warning}; }
td.balance { font-weight: 700; }
.marker td { border: 0; font-weight: 700; color: ${colors.onPrimaryContainer}; background: ${colors.primaryContainer}; }
.totals { break-before: avoid; }
.totals td { padding: 6px 7px; border: 0; font-weight: 700; background: ${colors.field}; }
.totals td:first-child { border-bottom-left-radius: 8px; }
.totals td:last-child { border-bottom-right-radius: 8px; }

aside { margin-top: 14px; font-size: 10px; line-height: 15px; break-inside: avoid; }
aside p + p { margin-top: 3px; }
`;
