import type { ApplicationStatus } from '@fach/domain/applications/application-status';
import type { Dependencies } from '../../dependencies.ts';
import { trackEvent } from '../accounts/track-event.ts';

/** Call it after the transaction that changed the applications has committed. */
export async function trackStatusChanges(
  dependencies: Dependencies,
  userId: string,
  applicationIds: string[],
  status: ApplicationStatus,
): Promise<void> {
  for (const applicationId of applicationIds) {
    await trackEvent(dependencies, { name: 'status_changed', userId, properties: { applicationId, status } });
  }
}
