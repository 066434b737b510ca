import { sql } from 'kysely';
import { createFileStore } from '../../src/adapters/create-file-store.ts';

/** For each action of the mixed load, the ids of the rows that show its effect. */
const WRITTEN_ID_QUERIES = {
  publish: sql`select id from offers`,
  apply: sql`select id from applications`,
  decide: sql`select id from applications where status = 'accepted'`,
  upload: sql`select id from documents`,
};

async function listLostWrites({ database }, load) {
  const lostWrites = [];
  for (const [action, query] of Object.entries(WRITTEN_ID_QUERIES)) {
    const { rows } = await query.execute(database);
    const writtenIds = new Set(rows.map((row) => row.id));
    const successes = load.results.filter((result) => result.action === action && result.outcome === 'success');
    for (const { body } of successes) {
      if (!writtenIds.has(body.id)) lostWrites.push({ violation: `acknowledged ${action} is missing`, id: body.id });
    }
  }
  return lostWrites;
}

async function listPartialWrites({ database }) {
  const { rows } = await sql`
    select 'offer has neither a job alert notification nor a queued job' as violation, id from offers
    where id::text not in (
      select data ->> 'offerId' from notifications where type = 'job_alert'
      union all
      select payload ->> 'offerId' from graphile_worker._private_jobs where payload ->> 'offerId' is not null
    )
    union all
    select 'application has no event for its status', id from applications
    where (id, status) not in (select application_id, to_status from application_events)
    union all
    select 'event has no status change', application_id from application_events
    where to_status <> 'submitted' and (application_id, to_status) not in (select id, status from applications)
    union all
    select 'event does not have exactly one notification', application_id from application_events
    left join notifications on data ->> 'applicationId' = application_id::text and application_status = to_status
    group by application_events.id having count(notifications.id) <> 1
  `.execute(database);
  return rows;
}

async function listMissingFiles({ database, environment }) {
  const fileStore = await createFileStore(environment);
  const missingFiles = [];
  for (const { id, fileKey, sizeBytes } of await database.selectFrom('documents').selectAll().execute()) {
    const content = await fileStore.getFile(fileKey);
    if (!content || Buffer.concat(await content.toArray()).length !== sizeBytes) {
      missingFiles.push({ violation: 'document has a missing or truncated file', id });
    }
  }
  return missingFiles;
}

/** Lists the acknowledged writes of a stopped `load` that are lost, and every write that is incomplete. */
export async function listIntegrityViolations(deployment, load) {
  return [
    ...(await listLostWrites(deployment, load)),
    ...(await listPartialWrites(deployment)),
    ...(await listMissingFiles(deployment)),
  ];
}
