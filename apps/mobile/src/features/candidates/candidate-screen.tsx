import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdParameter } from '../../navigation/use-id-parameter.ts';
import { Card } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { InviteButton } from '../invitations/invite-button.tsx';
import { SafetyMenu } from '../reports/safety-menu.tsx';
import { SaveCandidateButton } from '../saved-candidates/save-candidate-button.tsx';
import { CandidateDetails } from './candidate-details.tsx';
import { CandidateOverview } from './candidate-overview.tsx';
import { useCandidateQuery } from './candidate-queries.ts';

export function CandidateScreen(): ReactNode {
  const { t } = useTranslation();
  const candidateId = useIdParameter();
  const { query, summary } = useCandidateQuery(candidateId);
  return (
    <Screen
      title={t('candidates.profileTitle')}
      actions={
        summary && (
          <SafetyMenu
            target={{ targetType: 'candidate', targetId: summary.id }}
            user={{ id: summary.id, name: summary.displayName }}
          />
        )
      }
      footer={
        summary && (
          <Row>
            <SaveCandidateButton candidate={summary} isOutlined />
            <Column isFlexible>
              <InviteButton candidateId={summary.id} />
            </Column>
          </Row>
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        {summary && (
          <Card>
            <CandidateOverview candidate={summary} />
          </Card>
        )}
        <CandidateDetails query={query} />
      </ScrollContent>
    </Screen>
  );
}
