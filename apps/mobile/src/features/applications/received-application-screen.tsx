import { isPendingStatus } from '@fach/domain/applications/application-status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdParameter } from '../../navigation/use-id-parameter.ts';
import { Card } from '../../ui/card.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { Section } from '../../ui/section.tsx';
import { CandidateDetails } from '../candidates/candidate-details.tsx';
import { ApplicantOverview } from './applicant-overview.tsx';
import { useApplicationQuery } from './application-queries.ts';
import { ApplicationTimeline } from './application-timeline.tsx';
import { CoverNoteSection } from './cover-note-section.tsx';
import { StatusActions } from './status-actions.tsx';

export function ReceivedApplicationScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, summary } = useApplicationQuery(useIdParameter());
  return (
    <Screen
      title={summary?.offer.title ?? ''}
      footer={summary && isPendingStatus(summary.status) && <StatusActions application={summary} role="company" />}
    >
      <ScrollContent onRefresh={query.refetch}>
        {summary && (
          <Card>
            <ApplicantOverview application={summary} />
          </Card>
        )}
        {query.data?.coverNote && <CoverNoteSection coverNote={query.data.coverNote} />}
        {summary?.candidate && <CandidateDetails candidateId={summary.candidate.id} />}
        <QueryView query={query}>
          {(application) => (
            <Section title={t('applications.timeline')}>
              <Card>
                <ApplicationTimeline application={application} />
              </Card>
            </Section>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
