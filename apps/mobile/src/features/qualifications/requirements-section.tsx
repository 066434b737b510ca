import type { RequirementMatch } from '@fach/domain/qualifications/requirement-match';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useSession } from '../sign-in/use-session.ts';
import { MatchCountBadge } from './match-badge.tsx';
import { RequirementAction } from './requirement-action.tsx';
import { RequirementRow } from './requirement-row.tsx';

/** Each requirement with its status, for the tradesperson or for the company that received the application. */
export function RequirementsSection({ match }: { match: RequirementMatch | null }): ReactNode {
  const { t } = useTranslation();
  const isCompany = useSession()?.user.role === 'company';
  if (!match || match.totalCount === 0) {
    return null;
  }

  return (
    <Card>
      <Row isWrapping justify="space-between">
        <Text role="heading" variant="heading">
          {t('qualifications.match.title')}
        </Text>
        <MatchCountBadge match={match} />
      </Row>
      {match.requirements.map((requirement) => (
        <Column key={requirement.code}>
          <RequirementRow requirement={requirement} />
          {!isCompany && requirement.status !== 'met' && <RequirementAction requirement={requirement} />}
        </Column>
      ))}
      {match.requirements.some(({ status }) => status === 'comparable') && (
        <Text variant="detail" color="textMuted">
          {t('qualifications.comparableNote')}
        </Text>
      )}
      {isCompany && (
        <Text variant="detail" color="textMuted">
          {t('qualifications.selfDeclared')}
        </Text>
      )}
    </Card>
  );
}
