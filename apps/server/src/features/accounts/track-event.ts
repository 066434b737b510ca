import type { Dependencies } from '../../dependencies.ts';
import type { AnalyticsEvent } from '../../ports/analytics.ts';

/** Sends `event` if its user has consented. It never rejects, because the change that it describes is committed. */
export async function trackEvent({ database, analytics, logger }: Dependencies, event: AnalyticsEvent): Promise<void> {
  try {
    const user = await database
      .selectFrom('users')
      .select('analyticsConsent')
      .where('id', '=', event.userId)
      .executeTakeFirst();
    if (user?.analyticsConsent) {
      analytics.captureEvent(event);
    }
  } catch (error) {
    logger.warn({ err: error, eventName: event.name }, 'analytics event was dropped');
  }
}
