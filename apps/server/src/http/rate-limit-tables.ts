import type { Timestamp } from '../database/column-types.ts';

export interface RateLimitTables {
  rateLimitCounters: { name: string; subject: string; usedCount: number; windowEndsAt: Timestamp };
}
