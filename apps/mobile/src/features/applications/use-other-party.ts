import type { ApplicationSummary } from '@fach/domain/applications/application-schemas';
import type { ReportTarget } from '@fach/domain/reports/report-schemas';
import type { BlockTarget } from '../blocks/use-block-user.ts';
import { useSession } from '../sign-in/use-session.ts';

/** Returns the party of `application` that is not the user, as the props of `SafetyMenu`. */
export function useOtherParty(
  application: ApplicationSummary | undefined,
): { user: BlockTarget; target: ReportTarget } | undefined {
  const isCompany = useSession()?.user.role === 'company';
  if (!application) {
    return undefined;
  }
  const user = isCompany
    ? { id: application.tradespersonId, name: application.applicantName }
    : application.offer.company;
  return { user, target: { targetType: isCompany ? 'candidate' : 'company', targetId: user.id } };
}
