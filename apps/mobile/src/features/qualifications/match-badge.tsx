import { getQualificationLabel } from '@fach/domain/qualifications/qualification-catalogue';
import type { RequirementMatch } from '@fach/domain/qualifications/requirement-match';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Badge } from '../../ui/badge.tsx';
import { useSession } from '../sign-in/use-session.ts';

export function MatchCountBadge({ match: { metCount, totalCount } }: { match: RequirementMatch }): ReactNode {
  const { t } = useTranslation();
  const isCompany = useSession()?.user.role === 'company';
  const label = t(`qualifications.match.${isCompany ? 'candidateCount' : 'ownCount'}`, { metCount, totalCount });
  return metCount === totalCount ? (
    <Badge tone="success" icon={Check} label={label} />
  ) : (
    <Badge tone="info" label={label} />
  );
}

interface MatchBadgeProps {
  match: RequirementMatch | null;
  /** Adds a badge for each expired requirement. */
  showsExpired?: boolean;
}

/** The count, followed by a badge for each comparable requirement. It belongs in a wrapping `Row`. */
export function MatchBadge({ match, showsExpired = false }: MatchBadgeProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  if (!match || match.totalCount === 0) {
    return null;
  }

  return (
    <>
      <MatchCountBadge match={match} />
      {match.requirements
        .filter(({ status }) => status === 'comparable' || (showsExpired && status === 'expired'))
        .map(({ code, status }) => (
          <Badge
            key={code}
            tone={status === 'expired' ? 'warning' : 'info'}
            label={`${t(`qualifications.match.statuses.${status}`)}: ${getQualificationLabel(code, locale)}`}
          />
        ))}
    </>
  );
}
