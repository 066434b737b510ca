import { sql } from 'kysely';
import { buildFilterColumns } from '../../src/features/job-alerts/build-filter-columns.ts';
import { signSessionToken } from '../../src/features/sign-in/session-token.ts';
import { COMPANY_PROFILE } from '../factories/company-factories.ts';

/** Each user has a session and a push token, and consents to analytics. */
async function insertUsers({ database, environment }, role, userCount) {
  const { rows } = await sql`
    with new_users as (
      insert into users (email, role, locale, analytics_consent, created_at)
      select gen_random_uuid() || '@example.com', ${role}, 'en', true, now() from generate_series(1, ${userCount})
      returning id
    ), new_sessions as (
      insert into sessions (user_id, expires_at) select id, now() + interval '1 day' from new_users
      returning id, user_id
    )
    insert into push_tokens (token, platform, user_id, session_id, updated_at)
    select 'ExponentPushToken[' || user_id || ']', 'android', user_id, id, now() from new_sessions
    returning user_id, session_id
  `.execute(database);
  return rows.map((row) => ({ id: row.userId, token: signSessionToken(environment.APP_SECRET, row.sessionId) }));
}

export async function insertCompanies(deployment, companyCount) {
  const users = await insertUsers(deployment, 'company', companyCount);
  await deployment.database
    .insertInto('companyProfiles')
    .values(users.map((user) => ({ ...COMPANY_PROFILE, userId: user.id, description: '' })))
    .execute();
  return users;
}

export async function insertTradespeople(deployment, tradespersonCount) {
  const users = await insertUsers(deployment, 'tradesperson', tradespersonCount);
  await sql`
    insert into tradesperson_profiles (user_id, display_name, trades, region, city, availability, is_complete, created_at)
    select unnest(${users.map((user) => user.id)}::uuid[]), 'Marek Sowa', '{welder}', 'PL-22', 'Gdynia', 'available_now', true, now()
  `.execute(deployment.database);
  return users;
}

/** Inserts tradespeople whose job alert matches every offer of `trade` in the region of `OFFER_INPUT`. */
export async function insertAlertSubscribers(deployment, trade, subscriberCount) {
  const users = await insertTradespeople(deployment, subscriberCount);
  const { searchQuery } = await buildFilterColumns(deployment.database, { trade: [trade], region: 'PL-22' });
  await sql`
    insert into job_alerts (id, user_id, active, created_at, filters, filters_hash, search_query, trades, regions)
    select gen_random_uuid(), user_id, true, now(), '{}', '', ${searchQuery}::tsquery, array[${trade}], '{PL-22}'
    from unnest(${users.map((user) => user.id)}::uuid[]) as user_id
  `.execute(deployment.database);
  return users;
}
