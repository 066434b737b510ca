import type { Locale } from '@fach/domain/locales/locales';
import type { ReportReason } from '@fach/domain/reports/report-reasons';
import type { ReportTargetType } from '@fach/domain/reports/report-schemas';
import type { Generated } from 'kysely';
import type { Timestamp } from '../../database/column-types.ts';

export interface ReportTables {
  reports: {
    id: Generated<string>;
    targetType: ReportTargetType;
    targetId: string;
    /** The account that owns the target. */
    targetUserId: string;
    /** The target's text when it was reported, which a later edit cannot change. `null` once its account is deleted. */
    targetText: string | null;
    reason: ReportReason;
    details: string | null;
    goodFaithConfirmed: boolean;
    /** `null` for a visitor, whom `reporterName`, `reporterEmail` and `locale` describe. */
    reporterId: string | null;
    reporterName: string | null;
    reporterEmail: string | null;
    locale: Locale;
    createdAt: Timestamp;
    /** The moderation action that decided the report; `null` while the report is open. */
    actionId: string | null;
  };
}
