import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table operator_sessions (
      id uuid primary key default gen_random_uuid(),
      email text not null,
      expires_at timestamptz(3) not null
    );

    create table moderation_actions (
      id uuid primary key default gen_random_uuid(),
      type text not null check (type in (
        'remove_offer', 'suspend_account', 'restore_account',
        'dismiss_report', 'approve_verification', 'reject_verification'
      )),
      operator_email text not null,
      user_id uuid not null references users,
      offer_id uuid references offers on delete set null,
      reason text not null,
      violation jsonb,
      verification_method text check (verification_method in ('phone', 'email', 'letter')),
      created_at timestamptz(3) not null,
      check ((type in ('remove_offer', 'suspend_account')) = (violation is not null)),
      check ((type = 'approve_verification') = (verification_method is not null))
    );
    create index moderation_actions_log_index on moderation_actions (created_at, id);
    create index moderation_actions_user_index on moderation_actions (user_id, created_at, id);
    create index moderation_actions_offer_index on moderation_actions (offer_id);

    create table reports (
      id uuid primary key default gen_random_uuid(),
      target_type text not null check (target_type in ('offer', 'company', 'candidate', 'message')),
      target_id uuid not null,
      target_user_id uuid not null references users,
      target_text text,
      reason text not null,
      details text,
      good_faith_confirmed boolean not null,
      reporter_id uuid references users,
      reporter_name text,
      reporter_email text,
      locale text not null,
      created_at timestamptz(3) not null,
      action_id uuid references moderation_actions on delete cascade
    );
    create index reports_queue_index on reports (created_at, id) where action_id is null;
    create unique index reports_duplicate_index
      on reports (target_id, reason, md5(details), reporter_id, reporter_email) nulls not distinct
      where action_id is null;
    create index reports_target_user_index on reports (target_user_id);
    create index reports_reporter_index on reports (reporter_id);
    create index reports_action_index on reports (action_id) where action_id is not null;

    create table verification_requests (
      id uuid primary key default gen_random_uuid(),
      company_id uuid not null unique references company_profiles on delete cascade,
      register_number text,
      rejection_reason text,
      created_at timestamptz(3) not null
    );
    create index verification_requests_queue_index on verification_requests (created_at, id)
      where rejection_reason is null;
  `.execute(database);
}
