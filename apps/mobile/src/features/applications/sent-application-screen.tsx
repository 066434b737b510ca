import { isPendingStatus } from '@fach/domain/applications/application-status';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdParameter } from '../../navigation/use-id-parameter.ts';
import { Card } from '../../ui/card.tsx';
import { ContactCard } from '../../ui/contact-card.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { Section } from '../../ui/section.tsx';
import { CompanyHeader } from '../companies/company-header.tsx';
import { useApplicationQuery } from './application-queries.ts';
import { ApplicationTimeline } from './application-timeline.tsx';
import { CoverNoteSection } from './cover-note-section.tsx';
import { StatusActions } from './status-actions.tsx';

export function SentApplicationScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { query, summary } = useApplicationQuery(useIdParameter());
  return (
    <Screen title={t('applications.yourApplication')}>
      <ScrollContent onRefresh={query.refetch}>
        {summary && (
          <Card
            onPress={() => router.navigate(`/offers/${summary.offerId}`)}
            footer={query.data && <ApplicationTimeline application={query.data} />}
          >
            <CompanyHeader company={summary.offer.company} offerTitle={summary.offer.title} />
          </Card>
        )}
        <QueryView query={query}>
          {(application) => (
            <>
              {application.companyContact && (
                <Section title={t('common.contact')}>
                  <ContactCard
                    phone={application.companyContact.contactPhone}
                    email={application.companyContact.contactEmail}
                  />
                </Section>
              )}
              {application.coverNote && <CoverNoteSection coverNote={application.coverNote} />}
              {isPendingStatus(application.status) && <StatusActions application={application} role="tradesperson" />}
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
