import { isPendingStatus } from '@fach/domain/applications/application-status';
import { useRouter } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdParameter } from '../../navigation/use-id-parameter.ts';
import { Card } from '../../ui/card.tsx';
import { ContactCard } from '../../ui/contact-card.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { Section } from '../../ui/section.tsx';
import { useOpenUrl } from '../../ui/use-open-url.ts';
import { CompanyHeader } from '../companies/company-header.tsx';
import { AttachedCvRow } from '../cv/attached-cv-row.tsx';
import { ComposerShortcut } from '../messages/composer-shortcut.tsx';
import { ThreadPreview } from '../messages/thread-preview.tsx';
import { useThread } from '../messages/use-thread.ts';
import { SafetyMenu } from '../reports/safety-menu.tsx';
import { useApplicationQuery } from './application-queries.ts';
import { ApplicationTimeline } from './application-timeline.tsx';
import { ClosedOfferNotice } from './closed-offer-notice.tsx';
import { CoverNoteSection } from './cover-note-section.tsx';
import { StatusActions } from './status-actions.tsx';
import { useOtherParty } from './use-other-party.ts';

export function SentApplicationScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const openUrl = useOpenUrl();
  const applicationId = useIdParameter();
  const { query, summary } = useApplicationQuery(applicationId);
  const thread = useThread(applicationId, query.data?.threadStatus);
  const otherParty = useOtherParty(summary);
  const phone = query.data?.companyContact?.contactPhone;

  return (
    <Screen
      title={t('applications.yourApplication')}
      actions={otherParty && <SafetyMenu {...otherParty} />}
      footer={
        query.data?.threadStatus === 'open' && <ComposerShortcut application={query.data} outbox={thread.outbox} />
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        {summary && (
          <Card
            onPress={summary.offer.isRemoved ? undefined : () => router.navigate(`/offers/${summary.offerId}`)}
            cornerAction={
              phone && (
                <IconButton
                  icon={Phone}
                  color="info"
                  label={t('common.call')}
                  onPress={() => openUrl(`tel:${phone}`)}
                />
              )
            }
            footer={query.data && <ApplicationTimeline application={query.data} />}
          >
            <CompanyHeader
              company={summary.offer.company}
              offerTitle={summary.offer.title}
              hasCornerAction={Boolean(phone)}
            />
          </Card>
        )}
        <QueryView query={query}>
          {(application) => (
            <>
              <ClosedOfferNotice application={application} />
              <ThreadPreview application={application} thread={thread} />
              {application.companyContact && (
                <Section title={t('common.contact')}>
                  <ContactCard
                    phone={application.companyContact.contactPhone}
                    email={application.companyContact.contactEmail}
                  />
                </Section>
              )}
              {application.coverNote && <CoverNoteSection coverNote={application.coverNote} />}
              {application.attachedCv && <AttachedCvRow applicationId={application.id} cv={application.attachedCv} />}
              {isPendingStatus(application.status) && <StatusActions application={application} role="tradesperson" />}
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
