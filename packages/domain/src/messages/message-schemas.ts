import { z } from 'zod';
import { timestampSchema } from '../dates/dates.ts';
import { idSchema } from '../ids/id-schemas.ts';
import { createTextSchema } from '../text/text-schemas.ts';
import { templateContentSchema } from './message-templates.ts';

const MAX_MESSAGE_LENGTH = 2000;

export const textContentSchema = z.object({
  template: z.null().optional(),
  text: createTextSchema(1, MAX_MESSAGE_LENGTH),
});

const messageContentSchema = z.discriminatedUnion('template', [textContentSchema, templateContentSchema]);
export type MessageContent = z.infer<typeof messageContentSchema>;

export const newMessageSchema = messageContentSchema.and(z.object({ id: idSchema.optional() }));
export type NewMessage = z.infer<typeof newMessageSchema>;

export const messageSchema = z
  .discriminatedUnion('template', [
    z.object({ template: z.null(), parameters: z.null(), text: z.string() }),
    templateContentSchema,
  ])
  .and(
    z.object({
      id: idSchema,
      senderId: idSchema,
      text: z.string().nullable(),
      createdAt: timestampSchema,
      readAt: timestampSchema.nullable(),
    }),
  );
export type Message = z.infer<typeof messageSchema>;

/** Marks `lastMessageId` and every earlier message of the other party as read. */
export const readMarkerSchema = z.object({ lastMessageId: idSchema });

/**
 * - `read_only`: the application was withdrawn or rejected, or the other party deleted its account.
 * - `unavailable`: a block or a suspension hides the thread.
 */
export const threadStatusSchema = z.enum(['open', 'read_only', 'unavailable']);
export type ThreadStatus = z.infer<typeof threadStatusSchema>;
