import type { ApplicationSummary } from '@fach/domain/applications/application-schemas';
import { isPendingStatus } from '@fach/domain/applications/application-status';
import { useRouter } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdParameter } from '../../navigation/use-id-parameter.ts';
import { Card } from '../../ui/card.tsx';
import { ListCard } from '../../ui/list-card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { Section } from '../../ui/section.tsx';
import { CandidateDetails } from '../candidates/candidate-details.tsx';
import { AttachedCvRow } from '../cv/attached-cv-row.tsx';
import { getThreadPath } from '../messages/message-queries.ts';
import { RequirementsSection } from '../qualifications/requirements-section.tsx';
import { SafetyMenu } from '../reports/safety-menu.tsx';
import { ApplicantOverview } from './applicant-overview.tsx';
import { useApplicantProfileQuery, useApplicationQuery } from './application-queries.ts';
import { ApplicationTimeline } from './application-timeline.tsx';
import { CoverNoteSection } from './cover-note-section.tsx';
import { StatusActions } from './status-actions.tsx';
import { useOtherParty } from './use-other-party.ts';

function ApplicantLinks({ application }: { application: ApplicationSummary }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, note, unreadMessageCount } = application;
  return (
    <ListCard>
      <ListRow
        icon={MessageSquare}
        title={t('messages.title')}
        subtitle={unreadMessageCount > 0 ? t('messages.unread', { count: unreadMessageCount }) : undefined}
        onPress={() => router.navigate(getThreadPath(id))}
      />
      <ListRow
        icon={StickyNote}
        title={t('applications.note')}
        subtitle={note ?? t('applications.noteHint')}
        requiresConnection
        onPress={() => router.navigate(`/applications/${id}/note`)}
      />
    </ListCard>
  );
}

export function ReceivedApplicationScreen(): ReactNode {
  const { t } = useTranslation();
  const applicationId = useIdParameter();
  const { query, summary } = useApplicationQuery(applicationId);
  const profileQuery = useApplicantProfileQuery(applicationId);
  const otherParty = useOtherParty(summary);
  return (
    <Screen
      title={summary?.offer.title ?? ''}
      actions={otherParty && <SafetyMenu {...otherParty} />}
      footer={summary && isPendingStatus(summary.status) && <StatusActions application={summary} role="company" />}
    >
      <ScrollContent onRefresh={query.refetch}>
        {summary && (
          <>
            <Card>
              <ApplicantOverview application={summary} />
            </Card>
            <ApplicantLinks application={summary} />
            <RequirementsSection match={summary.requirementMatch} />
          </>
        )}
        {query.data?.coverNote && <CoverNoteSection coverNote={query.data.coverNote} />}
        {query.data?.attachedCv && <AttachedCvRow applicationId={query.data.id} cv={query.data.attachedCv} />}
        {summary?.candidate && <CandidateDetails query={profileQuery} />}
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
