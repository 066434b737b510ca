import { z } from 'zod';
import { timestampSchema } from '../dates/dates.ts';
import { idSchema } from '../ids/id-schemas.ts';

export const MAX_BLOCK_COUNT = 1000;

export const blockedUserSchema = z.object({
  /** The blocked user's id. */
  id: idSchema,
  /** The name at the time of the block; `null` if the user had none. */
  name: z.string().nullable(),
  createdAt: timestampSchema,
});
export type BlockedUser = z.infer<typeof blockedUserSchema>;
