import type { Analytics, AnalyticsEvent } from '@fach/server/ports/analytics';

export interface FakeAnalytics extends Analytics {
  capturedEvents: AnalyticsEvent[];
}

export function createFakeAnalytics(): FakeAnalytics {
  const capturedEvents: AnalyticsEvent[] = [];
  return { capturedEvents, captureEvent: (event) => capturedEvents.push(event), flushEvents: () => Promise.resolve() };
}
