import type { ApplicationStatus } from '@fach/domain/applications/application-status';
import type { Dependencies } from '../../dependencies.ts';
import { trackEvents } from '../accounts/track-event.ts';

/** Call it after the transaction that changed the applications has committed. */
export function trackStatusChanges(
  dependencies: Dependencies,
  userId: string,
  applicationIds: string[],
  status: ApplicationStatus,
): Promise<void> {
  return trackEvents(
    dependencies,
    userId,
    applicationIds.map((applicationId) => ({ name: 'status_changed', properties: { applicationId, status } })),
  );
}
