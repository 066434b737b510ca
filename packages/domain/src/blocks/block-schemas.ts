import { z } from 'zod';
import { timestampSchema } from '../dates/dates.ts';
import { idSchema } from '../ids/id-schemas.ts';

export const blockedUserSchema = z.object({
  id: idSchema,
  /** The name at the time of the block; `null` if the blocker could see none. */
  name: z.string().nullable(),
  createdAt: timestampSchema,
});
export type BlockedUser = z.infer<typeof blockedUserSchema>;
