import type { Dependencies } from '../../dependencies.ts';
import type { AnalyticsEvent } from '../../ports/analytics.ts';

/** Sends `events` if the user has consented. A failure of the analytics service does not fail the request. */
export async function trackEvents(
  { database, analytics, logger }: Dependencies,
  userId: string,
  events: Omit<AnalyticsEvent, 'userId'>[],
): Promise<void> {
  // A database error is not caught: the request's next query would wait for a second timeout.
  const user = await database
    .selectFrom('users')
    .select('analyticsConsent')
    .where('id', '=', userId)
    .executeTakeFirst();
  try {
    if (user?.analyticsConsent) {
      events.forEach((event) => analytics.captureEvent({ ...event, userId }));
    }
  } catch (error) {
    logger.warn({ err: error, eventCount: events.length }, 'analytics events were dropped');
  }
}

export function trackEvent(dependencies: Dependencies, event: AnalyticsEvent): Promise<void> {
  return trackEvents(dependencies, event.userId, [event]);
}
