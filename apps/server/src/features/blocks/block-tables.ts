import type { Timestamp } from '../../database/column-types.ts';

export interface BlockTables {
  blocks: { blockerId: string; blockedId: string; blockedName: string | null; createdAt: Timestamp };
}
