import { PostHog } from 'posthog-node';
import type { Analytics } from '../ports/analytics.ts';

const SHUTDOWN_TIMEOUT_MS = 2000;
const MAX_QUEUED_EVENT_COUNT = 1000;

export function createPostHogAnalytics(apiKey: string, host: string): Analytics {
  const client = new PostHog(apiKey, { host, disableGeoip: true, maxQueueSize: MAX_QUEUED_EVENT_COUNT });
  // Without a listener, the SDK prints a warning for each batch that it drops.
  client.on('error', () => undefined);

  return {
    captureEvent({ name, userId, properties }) {
      client.capture({ event: name, distinctId: userId, properties, options: { process_person_profile: false } });
    },
    async flushEvents() {
      await client.shutdown(SHUTDOWN_TIMEOUT_MS);
    },
  };
}
