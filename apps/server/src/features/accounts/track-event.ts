import type { Dependencies } from '../../dependencies.ts';
import type { AnalyticsEvent } from '../../ports/analytics.ts';

/** Sends `event` if its user has consented. A failure of the analytics service does not fail the request. */
export async function trackEvent({ database, analytics, logger }: Dependencies, event: AnalyticsEvent): Promise<void> {
  // A database error is not caught: the request's next query would wait for a second timeout.
  const user = await database
    .selectFrom('users')
    .select('analyticsConsent')
    .where('id', '=', event.userId)
    .executeTakeFirst();
  try {
    if (user?.analyticsConsent) {
      analytics.captureEvent(event);
    }
  } catch (error) {
    logger.warn({ err: error, eventName: event.name }, 'analytics event was dropped');
  }
}
