import type { Role } from '@fach/domain/accounts/account-schemas';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';

export async function chooseRole({ database, clock }: Dependencies, userId: string, role: Role): Promise<void> {
  const now = clock.getNow();

  await database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('users')
      .set({ role, disclaimerAcceptedAt: now })
      .where('id', '=', userId)
      .where('role', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('role_already_set', `user ${userId} already has a role`));

    if (role === 'tradesperson') {
      await transaction.insertInto('tradespersonProfiles').values({ userId, createdAt: now }).execute();
    }
  });
}
