import type { ApplicationStatus, RejectionReason } from '@fach/domain/applications/application-status';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from '../../database/column-types.ts';

export interface ApplicationTables {
  applications: {
    id: Generated<string>;
    offerId: string;
    companyId: string;
    tradespersonId: string;
    coverNote: string | null;
    /** Private to the company. */
    companyNote: string | null;
    status: ApplicationStatus;
    rejectionReason: RejectionReason | null;
    createdAt: Timestamp;
    /** The time of the last status change. The company's access to the candidate expires relative to it. */
    updatedAt: Timestamp;
    /** The time at which the company first requested the application. */
    openedAt: Timestamp | null;
    /** The time of the company's first status change or message. */
    respondedAt: Timestamp | null;
  };
  applicationEvents: {
    /** Ascends in the order of an application's events. */
    id: GeneratedAlways<string>;
    applicationId: string;
    fromStatus: ApplicationStatus | null;
    toStatus: ApplicationStatus;
    createdAt: Timestamp;
  };
  /** The last reminder of unanswered applications that each company received. */
  applicationReminders: { companyId: string; remindedAt: Timestamp };
}
