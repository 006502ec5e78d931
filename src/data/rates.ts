import type { OfficialRates } from '@/domain';

/** The National Savings Institute's table. docs/releasing.md describes the quarterly update. */
export const OFFICIAL_RATES: OfficialRates = {
  confirmedThrough: '2026-12-31',
  rates: [
    { effectiveFrom: '2014-10-01', ratePercent: 9.1 },
    { effectiveFrom: '2015-04-01', ratePercent: 9.2 },
    { effectiveFrom: '2016-04-01', ratePercent: 8.6 },
    { effectiveFrom: '2016-10-01', ratePercent: 8.5 },
    { effectiveFrom: '2017-04-01', ratePercent: 8.4 },
    { effectiveFrom: '2017-07-01', ratePercent: 8.3 },
    { effectiveFrom: '2018-01-01', ratePercent: 8.1 },
    { effectiveFrom: '2018-10-01', ratePercent: 8.5 },
    { effectiveFrom: '2019-07-01', ratePercent: 8.4 },
    { effectiveFrom: '2020-04-01', ratePercent: 7.6 },
    { effectiveFrom: '2023-04-01', ratePercent: 8.0 },
    { effectiveFrom: '2024-01-01', ratePercent: 8.2 },
  ],
};
