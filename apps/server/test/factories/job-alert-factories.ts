import { getSuccessBody } from './get-success-body.ts';
import { createTradesperson } from './profile-factories.ts';

/** Creates an alert of `tradesperson`, or of a new tradesperson. */
export async function createJobAlert(server, { tradesperson, filters = { trade: ['welder'] }, ...alertFields } = {}) {
  const owner = tradesperson ?? (await createTradesperson(server));
  const jobAlert = await getSuccessBody(owner.client.post('/job-alerts', { filters, ...alertFields }));
  return { tradesperson: owner, jobAlert };
}
