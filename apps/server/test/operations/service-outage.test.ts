import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createCompany } from '../factories/company-factories.ts';
import { startIngestionServer } from '../start-ingestion-server.ts';
import { countRows } from './count-rows.ts';
import { createDeployment } from './create-deployment.ts';
import { waitForNextPush } from './inspect-pushes.ts';
import { listIntegrityViolations } from './list-integrity-violations.ts';
import { getMaxDurationMs, measureRequest } from './measure-request.ts';
import { startFaultProxy } from './start-fault-proxy.ts';
import { startMixedLoad } from './start-mixed-load.ts';
import { getS3Variables, startS3Server } from './start-s3-server.ts';

// The SMTP and S3 adapters time out after 4 seconds. Their libraries' defaults are 30 seconds or more.
const MAX_FAILURE_DURATION_MS = 15_000;

describe.each(['refuse', 'hang'])('with connections that %s', (mode) => {
  it('fails only sign-in during an SMTP outage', async () => {
    const deployment = await createDeployment();
    const proxy = await startFaultProxy(deployment.environment.SMTP_URL);
    await deployment.startApi({ SMTP_URL: proxy.url });
    const load = await startMixedLoad(deployment);
    const requestCode = () =>
      deployment.createClient().post('/auth/challenges', { email: 'marek@example.com', locale: 'en' });

    proxy.setMode(mode);
    const resultDuringOutage = await measureRequest(requestCode);
    await load.waitForOutcome('success');
    proxy.setMode('forward');
    const resultAfterOutage = await measureRequest(requestCode);

    expect(resultDuringOutage).toMatchObject({ status: 503, outcome: 'mail_unavailable' });
    expect(resultDuringOutage.durationMs).toBeLessThan(MAX_FAILURE_DURATION_MS);
    expect(resultAfterOutage.outcome).toBe('success');
    expect(load.listFailures()).toEqual([]);
  });

  it('fails only uploads during an S3 outage', async () => {
    const proxy = await startFaultProxy((await startS3Server()).url);
    const deployment = await createDeployment({ variables: getS3Variables(proxy.url) });
    await deployment.startApi();
    const load = await startMixedLoad(deployment);

    proxy.setMode(mode);
    await load.waitForOutcome('storage_unavailable', ['upload']);
    await load.waitForOutcome('success', ['publish', 'apply', 'decide']);
    proxy.setMode('forward');
    await load.waitForOutcome('success');
    await load.stop();

    const failures = load.listFailures().map(({ action, outcome }) => `${action}: ${outcome}`);
    expect(new Set(failures)).toEqual(new Set(['upload: storage_unavailable']));
    expect(getMaxDurationMs(load.listFailures())).toBeLessThan(MAX_FAILURE_DURATION_MS);
    expect(await listIntegrityViolations(deployment, load)).toEqual([]);
  });

  it('fails no request and still delivers job alerts to the inbox during a push outage', async () => {
    const deployment = await createDeployment();
    const proxy = await startFaultProxy(deployment.expoServer.url);
    await Promise.all([deployment.startApi(), deployment.startWorker({ EXPO_BASE_URL: proxy.url })]);

    proxy.setMode(mode);
    const load = await startMixedLoad(deployment);
    // By then the load has enqueued more push jobs than the worker can run at a time.
    await expect.poll(() => countRows(deployment, 'notifications', { type: 'job_alert' })).toBeGreaterThan(20);
    await expect.poll(proxy.getFaultCount).toBeGreaterThan(0);
    proxy.setMode('forward');
    await waitForNextPush(deployment);

    expect(load.listFailures()).toEqual([]);
  });

  it('fails no request and exits cleanly during a Sentry and PostHog outage', async () => {
    const deployment = await createDeployment();
    const ingestionServer = await startIngestionServer();
    onTestFinished(ingestionServer.stopServer);
    const sentryProxy = await startFaultProxy(ingestionServer.sentryDsn);
    const postHogProxy = await startFaultProxy(ingestionServer.url);
    const api = await deployment.startApi({
      SENTRY_DSN: sentryProxy.url,
      POSTHOG_KEY: 'test-key',
      POSTHOG_HOST: postHogProxy.url,
    });
    const company = await createCompany(deployment);
    // The missing table causes a 500, which is reported to Sentry.
    await sql`drop table notification_settings`.execute(deployment.database);

    sentryProxy.setMode(mode);
    postHogProxy.setMode(mode);
    const load = await startMixedLoad(deployment);
    await company.client.get('/me/notification-settings');
    await expect.poll(sentryProxy.getFaultCount).toBeGreaterThan(0);
    await expect.poll(postHogProxy.getFaultCount).toBeGreaterThan(0);
    await load.waitForOutcome('success');
    await load.stop();

    expect(load.listFailures()).toEqual([]);
    expect(await api.stopProcess('SIGTERM')).toBe(0);
  });
});
