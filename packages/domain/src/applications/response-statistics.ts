import { z } from 'zod';

/** A decision or a message counts as a response if it follows the application within this many days. */
export const RESPONSE_DEADLINE_DAYS = 14;

export const responseStatisticsSchema = z.object({
  /** From 0 to 1. */
  responseRate: z.number(),
  /** `null` if `responseRate` is 0. */
  medianResponseHours: z.number().nullable(),
});
export type ResponseStatistics = z.infer<typeof responseStatisticsSchema>;
