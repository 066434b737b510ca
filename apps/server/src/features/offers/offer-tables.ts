import type { OfferStatus, OfferType } from '@fach/domain/offers/offer-schemas';
import type { Pay } from '@fach/domain/offers/pay';
import type { Accommodation, WorkConditions } from '@fach/domain/offers/work-conditions';
import type { LanguageSkill } from '@fach/domain/qualifications/languages';
import type { GeneratedAlways } from 'kysely';
import type { Timestamp } from '../../database/column-types.ts';

export interface OfferTables {
  offers: {
    id: string;
    companyId: string;
    title: string;
    trade: string;
    type: OfferType;
    description: string;
    requirements: string;
    region: string;
    city: string;
    localityId: number | null;
    pay: Pay | null;
    payText: string | null;
    workConditions: WorkConditions;
    accommodation: GeneratedAlways<Accommodation | null>;
    requiredQualifications: string[];
    requiredLanguages: LanguageSkill[];
    startDate: string | null;
    status: OfferStatus;
    createdAt: Timestamp;
    updatedAt: Timestamp;
    publishedAt: Timestamp;
    closedAt: Timestamp | null;
    expiresAt: Timestamp;
    /** When the company was reminded of the current `expiresAt`. */
    expiryRemindedAt: Timestamp | null;
    /** When an operator removed the offer. A removed offer is always closed. */
    removedAt: Timestamp | null;
  };
}
