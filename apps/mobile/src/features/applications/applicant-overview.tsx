import type { ApplicationSummary } from '@fach/domain/applications/application-schemas';
import { isPendingStatus } from '@fach/domain/applications/application-status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/avatar.tsx';
import { Badge } from '../../ui/badge.tsx';
import { CardHeader } from '../../ui/card-header.tsx';
import { Row } from '../../ui/layout.tsx';
import { CandidateOverview } from '../candidates/candidate-overview.tsx';
import { UnreadBadge } from '../messages/unread-badge.tsx';
import { MatchBadge } from '../qualifications/match-badge.tsx';
import { StatusBadge } from './status-badge.tsx';

function ApplicantBadges({ application }: { application: ApplicationSummary }): ReactNode {
  const { t } = useTranslation();
  const { status, openedAt, requirementMatch, unreadMessageCount } = application;
  return (
    <>
      {openedAt === null && isPendingStatus(status) && <Badge tone="info" label={t('applications.unopened')} />}
      {status !== 'submitted' && <StatusBadge status={status} />}
      <UnreadBadge count={unreadMessageCount} />
      <MatchBadge match={requirementMatch} showsExpired />
    </>
  );
}

interface ApplicantOverviewProps {
  application: ApplicationSummary;
  hasCornerAction?: boolean;
}

export function ApplicantOverview({ application, hasCornerAction }: ApplicantOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { candidate, applicantName } = application;
  if (candidate) {
    return (
      <CandidateOverview candidate={candidate} hasCornerAction={hasCornerAction}>
        <ApplicantBadges application={application} />
      </CandidateOverview>
    );
  }
  return (
    <>
      <CardHeader
        avatar={<Avatar name={applicantName} shape="round" />}
        title={applicantName ?? t('common.deletedAccount')}
        subtitle={t('applications.profileUnavailable')}
        hasCornerAction={hasCornerAction}
      />
      <Row isWrapping>
        <ApplicantBadges application={application} />
      </Row>
    </>
  );
}
