import type { ApplicationStatus } from '@fach/domain/applications/application-status';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from '../../database/column-types.ts';

export interface ApplicationTables {
  applications: {
    id: Generated<string>;
    offerId: string;
    companyId: string;
    tradespersonId: string;
    coverNote: string | null;
    status: ApplicationStatus;
    createdAt: Timestamp;
    /** The time of the last status change. The company's access to the candidate expires relative to it. */
    updatedAt: Timestamp;
  };
  applicationEvents: {
    /** Ascends in the order of an application's events. */
    id: GeneratedAlways<string>;
    applicationId: string;
    fromStatus: ApplicationStatus | null;
    toStatus: ApplicationStatus;
    createdAt: Timestamp;
  };
}
