import type { Timestamp } from '../../database/column-types.ts';

export interface BlockTables {
  blocks: { blockerId: string; blockedId: string; createdAt: Timestamp };
}
