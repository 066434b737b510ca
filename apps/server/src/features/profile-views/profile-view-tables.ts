import type { ViewedResource } from '@fach/domain/profile-views/profile-view-schemas';
import type { Generated } from 'kysely';
import type { Timestamp } from '../../database/column-types.ts';

export interface ProfileViewTables {
  /** One row per company, viewed resource and day. */
  profileViews: {
    id: Generated<string>;
    companyId: string;
    tradespersonId: string;
    resource: ViewedResource;
    documentId: string | null;
    /** Whether the company had access without an application, which counts towards its daily limit. */
    isFromSearch: boolean;
    viewDate: string;
    /** The last view on `viewDate`. */
    viewedAt: Timestamp;
  };
}
