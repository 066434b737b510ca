import type { ApplicationSummary } from '@fach/domain/applications/application-schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/avatar.tsx';
import { CardHeader } from '../../ui/card-header.tsx';
import { Row } from '../../ui/layout.tsx';
import { CandidateOverview } from '../candidates/candidate-overview.tsx';
import { StatusBadge } from './status-badge.tsx';

export function ApplicantOverview({ application }: { application: ApplicationSummary }): ReactNode {
  const { t } = useTranslation();
  const { candidate, applicantName, status } = application;
  if (candidate) {
    return (
      <CandidateOverview candidate={candidate}>
        <StatusBadge status={status} />
      </CandidateOverview>
    );
  }
  return (
    <>
      <CardHeader
        avatar={<Avatar name={applicantName} shape="round" />}
        title={applicantName ?? t('common.deletedAccount')}
        subtitle={t('applications.profileUnavailable')}
      />
      <Row>
        <StatusBadge status={status} />
      </Row>
    </>
  );
}
