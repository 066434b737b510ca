import { applicationInputSchema, MAX_COVER_NOTE_LENGTH } from '@fach/domain/applications/application-schemas';
import type { OfferSummary } from '@fach/domain/offers/offer-schemas';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdParameter } from '../../navigation/use-id-parameter.ts';
import { Card } from '../../ui/card.tsx';
import { FormLoader } from '../../ui/forms/form-loader.tsx';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { showToast } from '../../ui/toast.tsx';
import { CompanyHeader } from '../companies/company-header.tsx';
import { CvAttachmentField } from '../cv/cv-attachment-field.tsx';
import { useCvAttachment } from '../cv/use-cv-attachment.ts';
import { useRequestPushPermission } from '../notifications/use-request-push-permission.ts';
import { useOfferQuery } from '../offers/offer-queries.ts';
import { CompletionPrompt } from '../profiles/completion-prompt.tsx';
import { useProfileQuery } from '../profiles/profile-queries.ts';
import { useSubmitApplicationMutation } from './application-mutations.ts';

function ApplyForm({ offer }: { offer: OfferSummary }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const submitApplication = useSubmitApplicationMutation();
  const requestPushPermission = useRequestPushPermission();
  const cvAttachment = useCvAttachment(offer.region);
  const form = useSchemaForm(applicationInputSchema, { offerId: offer.id, coverNote: '' });

  return (
    <FormScreen
      title={t('applications.yourApplication')}
      submitLabel={t('applications.send')}
      form={form}
      draftName={`application:${offer.id}`}
      onSubmit={async (input) => submitApplication.mutateAsync({ ...input, attachCv: await cvAttachment.prepareCv() })}
      onSuccess={() => {
        router.back();
        showToast('success', t('applications.sentToast'));
        requestPushPermission();
      }}
    >
      <Card>
        <CompanyHeader company={offer.company} offerTitle={offer.title} />
      </Card>
      <CvAttachmentField attachment={cvAttachment} />
      <TextField
        control={form.control}
        name="coverNote"
        label={t('applications.coverNote')}
        hint={t('applications.coverNoteHint', { limit: MAX_COVER_NOTE_LENGTH })}
        isOptional
        multiline
      />
      <Notice message={t('applications.sharingNotice')} />
    </FormScreen>
  );
}

export function ApplyScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { query: offerQuery, summary: offer } = useOfferQuery(useIdParameter());
  const profileQuery = useProfileQuery();
  // The CV's default language depends on the offer, so the form waits for it.
  if (!offer) {
    return (
      <FormLoader title={t('applications.yourApplication')} query={offerQuery}>
        {() => null}
      </FormLoader>
    );
  }
  return (
    <FormLoader title={t('applications.yourApplication')} query={profileQuery}>
      {({ missingFields }) =>
        missingFields.length === 0 ? (
          <ApplyForm offer={offer} />
        ) : (
          <Screen title={t('applications.yourApplication')}>
            <ScrollContent>
              {/* The form replaces this sheet, so saving it returns to the offer. */}
              <CompletionPrompt missingFields={missingFields} onComplete={() => router.replace('/profile/edit')} />
            </ScrollContent>
          </Screen>
        )
      }
    </FormLoader>
  );
}
