import { addDuration } from '@fach/domain/dates/durations';
import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { QueryContext } from '../../dependencies.ts';

const SESSION_LIFETIME = { hours: 8 };
// With the __Host- prefix, a browser accepts the cookie only from this host and only over HTTPS or on loopback.
const SESSION_COOKIE_NAME = '__Host-operator-session';

export const COOKIE_OPTIONS = {
  path: '/',
  secure: true,
  httpOnly: true,
  sameSite: 'strict',
  signed: true,
} satisfies CookieSerializeOptions;

function readSessionId(request: FastifyRequest): string | null {
  return request.unsignCookie(request.cookies[SESSION_COOKIE_NAME] ?? '').value;
}

export async function startOperatorSession(
  { database, clock }: QueryContext,
  reply: FastifyReply,
  email: string,
): Promise<void> {
  const session = await database
    .insertInto('operatorSessions')
    .values({ email, expiresAt: addDuration(clock.getNow(), SESSION_LIFETIME) })
    .returning('id')
    .executeTakeFirstOrThrow();
  reply.setCookie(SESSION_COOKIE_NAME, session.id, COOKIE_OPTIONS);
}

/** An address that was removed from OPERATOR_EMAILS loses access, whatever sessions it has. */
export async function findOperatorEmail(
  { config, database, clock }: QueryContext,
  request: FastifyRequest,
): Promise<string | undefined> {
  const session = await database
    .selectFrom('operatorSessions')
    .select('email')
    .where('id', '=', readSessionId(request))
    .where('expiresAt', '>', clock.getNow().toISOString())
    .executeTakeFirst();
  return config.OPERATOR_EMAILS.find((email) => email === session?.email);
}

export async function endOperatorSession({ database }: QueryContext, reply: FastifyReply): Promise<void> {
  await database.deleteFrom('operatorSessions').where('id', '=', readSessionId(reply.request)).execute();
  reply.clearCookie(SESSION_COOKIE_NAME, COOKIE_OPTIONS);
}
