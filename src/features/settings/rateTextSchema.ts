import * as z from 'zod';

import { parseRate } from '@/domain';

/** Turns the text of a `RateField` into a valid rate. */
export const rateTextSchema = z.string().transform(parseRate).pipe(z.number());
