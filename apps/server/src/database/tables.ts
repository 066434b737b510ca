import type { AccountTables } from '../features/accounts/account-tables.ts';
import type { ApplicationTables } from '../features/applications/application-tables.ts';
import type { BlockTables } from '../features/blocks/block-tables.ts';
import type { CompanyTables } from '../features/companies/company-tables.ts';
import type { CvTables } from '../features/cv/cv-tables.ts';
import type { DocumentTables } from '../features/documents/document-tables.ts';
import type { EntryTables } from '../features/entries/entry-tables.ts';
import type { FileTables } from '../features/files/file-tables.ts';
import type { InvitationTables } from '../features/invitations/invitation-tables.ts';
import type { JobAlertTables } from '../features/job-alerts/job-alert-tables.ts';
import type { ListingTables } from '../features/listings/listing-tables.ts';
import type { LocalityTables } from '../features/localities/locality-tables.ts';
import type { MessageTables } from '../features/messages/message-tables.ts';
import type { ModerationTables } from '../features/moderation/moderation-tables.ts';
import type { NotificationTables } from '../features/notifications/notification-tables.ts';
import type { OfferTables } from '../features/offers/offer-tables.ts';
import type { ProfileViewTables } from '../features/profile-views/profile-view-tables.ts';
import type { ProfileTables } from '../features/profiles/profile-tables.ts';
import type { QualificationTables } from '../features/qualifications/qualification-tables.ts';
import type { ReportTables } from '../features/reports/report-tables.ts';
import type { SavedCandidateTables } from '../features/saved-candidates/saved-candidate-tables.ts';
import type { SavedOfferTables } from '../features/saved-offers/saved-offer-tables.ts';
import type { SignInTables } from '../features/sign-in/sign-in-tables.ts';
import type { VerificationTables } from '../features/verifications/verification-tables.ts';
import type { RateLimitTables } from '../http/rate-limit-tables.ts';
import type { WorkerTables } from '../jobs/worker-tables.ts';

export interface Tables
  extends
    AccountTables,
    ApplicationTables,
    BlockTables,
    CompanyTables,
    CvTables,
    DocumentTables,
    EntryTables,
    FileTables,
    InvitationTables,
    JobAlertTables,
    ListingTables,
    LocalityTables,
    MessageTables,
    ModerationTables,
    NotificationTables,
    OfferTables,
    ProfileTables,
    ProfileViewTables,
    QualificationTables,
    RateLimitTables,
    ReportTables,
    SavedCandidateTables,
    SavedOfferTables,
    SignInTables,
    VerificationTables,
    WorkerTables {}
