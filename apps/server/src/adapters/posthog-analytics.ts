import { PostHog } from 'posthog-node';
import type { Analytics } from '../ports/analytics.ts';

export function createPostHogAnalytics(apiKey: string | undefined, host: string): Analytics {
  const client = apiKey === undefined ? undefined : new PostHog(apiKey, { host, disableGeoip: true });
  return {
    captureEvent({ name, userId, properties }) {
      client?.capture({ event: name, distinctId: userId, properties });
    },
    async flushEvents() {
      await client?.flush();
    },
  };
}
