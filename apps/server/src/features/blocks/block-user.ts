import { sql } from 'kysely';
import { acquireLock } from '../../database/acquire-lock.ts';
import type { Database } from '../../database/database.ts';
import type { QueryContext } from '../../dependencies.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { canViewCandidateName } from './can-view-candidate-name.ts';

/** Every list that a user requests reads all of that user's blocks. */
const MAX_BLOCK_COUNT = 1000;

/** Finds only an account of the other role, and its name only if `blocker` may see it. */
function getBlockTarget(
  database: Database,
  blocker: Viewer,
  userId: string,
  now: Date,
): Promise<{ name: string | null }> {
  return database
    .selectFrom('users')
    .leftJoin('companyProfiles', 'companyProfiles.userId', 'users.id')
    .leftJoin('tradespersonProfiles', (join) =>
      join.onRef('tradespersonProfiles.userId', '=', 'users.id').on(canViewCandidateName(blocker.id, now)),
    )
    .select(({ fn }) => fn.coalesce('companyProfiles.name', 'tradespersonProfiles.displayName').as('name'))
    .where('users.id', '=', userId)
    .where('users.role', '<>', blocker.role)
    .where('users.deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => createNotFoundError('user', userId));
}

async function enforceBlockLimit(transaction: Database, blockerId: string): Promise<void> {
  const { blockCount } = await transaction
    .selectFrom('blocks')
    .select(sql<number>`count(*)::integer`.as('blockCount'))
    .where('blockerId', '=', blockerId)
    .executeTakeFirstOrThrow();
  if (blockCount > MAX_BLOCK_COUNT) {
    throw new ApiError('limit_reached', `user ${blockerId} has MAX_BLOCK_COUNT ${MAX_BLOCK_COUNT} blocks`, {
      limit: MAX_BLOCK_COUNT,
    });
  }
}

/** Blocking a blocked user changes nothing. The blocked user is not notified. */
export async function blockUser({ database, clock }: QueryContext, blocker: Viewer, userId: string): Promise<void> {
  const now = clock.getNow();

  await database.transaction().execute(async (transaction) => {
    await acquireLock(transaction, `blocks:${blocker.id}`);
    const { name } = await getBlockTarget(transaction, blocker, userId, now);
    await transaction
      .insertInto('blocks')
      .values({ blockerId: blocker.id, blockedId: userId, blockedName: name, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await enforceBlockLimit(transaction, blocker.id);
  });
}
