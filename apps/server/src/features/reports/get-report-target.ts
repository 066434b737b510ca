import type { ReportTarget, ReportTargetType } from '@fach/domain/reports/report-schemas';
import { sql } from 'kysely';
import type { QueryContext } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { canViewCandidateName } from '../blocks/can-view-candidate-name.ts';

interface TargetSnapshot {
  targetUserId: string;
  targetText: string;
}

type TargetFinder = (
  context: QueryContext,
  targetId: string,
  reporter: Viewer | null,
) => Promise<TargetSnapshot | undefined>;

const MESSAGE_RECIPIENT_ID = sql<string>`case sender_id when company_id then tradesperson_id else company_id end`;

// Offers and companies are public. A block hides neither from a report, so that it cannot silence a victim.
const TARGET_FINDERS: Record<ReportTargetType, TargetFinder> = {
  offer: ({ database }, offerId) =>
    database
      .selectFrom('offers')
      .select('companyId as targetUserId')
      .select(sql<string>`concat_ws(chr(10), title, pay_text, description, requirements)`.as('targetText'))
      .where('id', '=', offerId)
      .executeTakeFirst(),

  // A company can open candidates before it has a profile. Its email address then identifies it to the operator.
  company: ({ database }, companyId) =>
    database
      .selectFrom('users')
      .leftJoin('companyProfiles', 'companyProfiles.userId', 'users.id')
      .select('users.id as targetUserId')
      .select(sql<string>`concat_ws(chr(10), coalesce(name, email), tax_id, description)`.as('targetText'))
      .where('users.id', '=', companyId)
      .where('users.role', '=', 'company')
      .where('users.deletedAt', 'is', null)
      .executeTakeFirst(),

  candidate: ({ database, clock }, candidateId, reporter) =>
    database
      .selectFrom('tradespersonProfiles')
      .select('userId as targetUserId')
      .select(sql<string>`concat_ws(chr(10), display_name, headline, array_to_string(skills, ', '))`.as('targetText'))
      .where('userId', '=', candidateId)
      .where(reporter?.role === 'company' ? canViewCandidateName(reporter.id, clock.getNow()) : sql.lit(false))
      .executeTakeFirst(),

  message: ({ database }, messageId, reporter) =>
    database
      .selectFrom('messages')
      .innerJoin('applications', 'applications.id', 'messages.applicationId')
      .select('senderId as targetUserId')
      .select(sql<string>`concat_ws(' ', messages.text, template, parameters)`.as('targetText'))
      .where('messages.id', '=', messageId)
      .where(MESSAGE_RECIPIENT_ID, '=', reporter?.id ?? null)
      .executeTakeFirst(),
};

/** Returns the target's owner and current text. A target that `reporter` may not see is not found. */
export async function getReportTarget(
  context: QueryContext,
  { targetType, targetId }: ReportTarget,
  reporter: Viewer | null,
): Promise<TargetSnapshot> {
  const target = await TARGET_FINDERS[targetType](context, targetId, reporter);
  if (!target) {
    throw createNotFoundError(targetType, targetId);
  }
  return target;
}
