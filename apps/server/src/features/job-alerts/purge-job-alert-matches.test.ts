import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createJobAlert } from '../../../test/factories/job-alert-factories.ts';
import { createOffer } from '../../../test/factories/offer-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { PURGE_BATCH_SIZE } from './purge-job-alert-matches.ts';

const server = await setUpTestServer();

function listMatches() {
  return server.database.selectFrom('jobAlertMatches').selectAll().execute();
}

it('deletes only the matches of deleted alerts', async () => {
  const { jobAlert: remainingAlert } = await createJobAlert(server);
  const { jobAlert: deletedAlert, tradesperson } = await createJobAlert(server);
  const offer = await createOffer(server);
  await server.runJobs();
  await tradesperson.client.delete(`/job-alerts/${deletedAlert.id}`);

  await server.runTask('purge_job_alert_matches');

  expect(await listMatches()).toEqual([{ offerId: offer.id, jobAlertId: remainingAlert.id }]);
});

it('purges the further batches in the worker', async () => {
  await sql`
    insert into job_alert_matches
    select gen_random_uuid(), gen_random_uuid() from generate_series(1, ${PURGE_BATCH_SIZE + 1}::integer)
  `.execute(server.database);

  await server.runTask('purge_job_alert_matches');
  await server.runJobs();

  expect(await listMatches()).toEqual([]);
});
