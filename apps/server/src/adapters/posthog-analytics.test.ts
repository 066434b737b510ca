import { afterEach, beforeEach, expect, it } from 'vitest';
import { startIngestionServer } from '../../test/start-ingestion-server.ts';
import { createPostHogAnalytics } from './posthog-analytics.ts';

const EVENT = { name: 'offer_created', userId: 'user-1', properties: { trade: 'welder' } };
let postHogServer;

beforeEach(async () => {
  postHogServer = await startIngestionServer();
});

afterEach(() => postHogServer.stopServer());

function captureAndFlushEvent() {
  const analytics = createPostHogAnalytics('phc_test', postHogServer.url);
  analytics.captureEvent(EVENT);
  return analytics.flushEvents();
}

it('sends the event once, with the user id, and without geolocation or a person profile', async () => {
  await captureAndFlushEvent();

  expect(postHogServer.requests.flatMap((request) => JSON.parse(request.body).batch)).toMatchObject([
    {
      event: 'offer_created',
      distinct_id: 'user-1',
      properties: { trade: 'welder', $geoip_disable: true },
      options: { process_person_profile: false },
    },
  ]);
});

it('drops the event when PostHog refuses the connection', async () => {
  await postHogServer.stopServer();

  await expect(captureAndFlushEvent()).resolves.toBeUndefined();
});

it('stops flushing when PostHog does not respond', async () => {
  postHogServer.isResponding = false;

  await expect(captureAndFlushEvent()).resolves.toBeUndefined();
});
