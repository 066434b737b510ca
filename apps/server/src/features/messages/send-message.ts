import { randomUUID } from 'node:crypto';
import { getToday } from '@fach/domain/dates/dates';
import type { Message, NewMessage } from '@fach/domain/messages/message-schemas';
import { canSendTemplate, hasPastDate, type TemplateContent } from '@fach/domain/messages/message-templates';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { QueryContext } from '../../dependencies.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../http/api-error.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limits.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { MESSAGE_COLUMNS, selectMessages } from './message-queries.ts';
import { getThread } from './thread-queries.ts';

const MESSAGE_LIMIT: RateLimit = { name: 'messages_per_day', maxCount: 500, window: { days: 1 } };

function validateTemplate(content: TemplateContent, sender: Viewer, now: Date): void {
  if (!canSendTemplate(content.template, sender.role)) {
    throw createFieldError('template', 'invalid');
  }
  if (hasPastDate(content, getToday(now))) {
    throw createFieldError('parameters.date', 'date_in_past');
  }
}

async function recordFirstResponse(transaction: Database, applicationId: string, now: Date): Promise<void> {
  await transaction
    .updateTable('applications')
    .set({ respondedAt: now })
    .where('id', '=', applicationId)
    .where('respondedAt', 'is', null)
    .execute();
}

/** Repeating a request with the same `id` returns the stored message, even if the thread has closed since. */
export function sendMessage(
  { database, clock }: QueryContext,
  sender: Viewer,
  applicationId: string,
  { id = randomUUID(), ...content }: NewMessage,
): Promise<Message> {
  const now = clock.getNow();

  return database.transaction().execute(async (transaction) => {
    const { threadStatus, otherPartyId } = await getThread(transaction, sender, applicationId, { isLocking: true });
    const storedMessage = await selectMessages(transaction, applicationId)
      .where('id', '=', id)
      .where('senderId', '=', sender.id)
      .executeTakeFirst();
    if (storedMessage) {
      return storedMessage;
    }
    if (threadStatus !== 'open') {
      throw new ApiError('thread_closed', `the thread of application ${applicationId} is read-only`);
    }
    if (content.template) {
      validateTemplate(content, sender, now);
    }

    // createdAt ascends in commit order, even if the clocks of two API processes differ.
    const createdAt = sql<string>`greatest(
      ${now}, (select max(created_at) + interval '1 ms' from messages where application_id = ${applicationId})
    )`;
    const message = await transaction
      .insertInto('messages')
      .values({ ...content, id, applicationId, senderId: sender.id, createdAt })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning(MESSAGE_COLUMNS)
      .$castTo<Message>()
      .executeTakeFirstOrThrow(() => createNotFoundError('message', id));
    if (sender.role === 'company') {
      await recordFirstResponse(transaction, applicationId, now);
    }
    await consumeRateLimit(transaction, MESSAGE_LIMIT, sender.id, now);
    await createNotifications(transaction, now, [{ userId: otherPartyId, data: { type: 'message', applicationId } }]);
    return message;
  });
}
