import { afterEach, beforeEach, expect, it } from 'vitest';
import { startIngestionServer } from '../../test/start-ingestion-server.ts';
import { createPostHogAnalytics } from './posthog-analytics.ts';

const EVENT = { name: 'offer_created', userId: 'user-1', properties: { trade: 'welder' } };
let postHogServer;

beforeEach(async () => {
  postHogServer = await startIngestionServer();
});

afterEach(() => postHogServer.stopServer());

function captureAndFlushEvent(apiKey) {
  const analytics = createPostHogAnalytics(apiKey, postHogServer.url);
  analytics.captureEvent(EVENT);
  return analytics.flushEvents();
}

it('sends the event once, with the user id, and without geolocation or a person profile', async () => {
  await captureAndFlushEvent('phc_test');

  expect(postHogServer.requests.flatMap((request) => JSON.parse(request.body).batch)).toMatchObject([
    {
      event: 'offer_created',
      distinct_id: 'user-1',
      properties: { trade: 'welder', $geoip_disable: true },
      options: { process_person_profile: false },
    },
  ]);
});

it('sends nothing without an API key', async () => {
  await captureAndFlushEvent(undefined);

  expect(postHogServer.requests).toEqual([]);
});

it('drops the event when PostHog refuses the connection', async () => {
  await postHogServer.stopServer();

  await expect(captureAndFlushEvent('phc_test')).resolves.toBeUndefined();
});

it('stops flushing when PostHog does not respond', async () => {
  postHogServer.isResponding = false;

  await expect(captureAndFlushEvent('phc_test')).resolves.toBeUndefined();
});
