import { applicationInputSchema, MAX_COVER_NOTE_LENGTH } from '@fach/domain/applications/application-schemas';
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
import { useOfferQuery } from '../offers/offer-queries.ts';
import { CompletionPrompt } from '../profiles/completion-prompt.tsx';
import { useProfileQuery } from '../profiles/profile-queries.ts';
import { useSubmitApplicationMutation } from './application-mutations.ts';

function ApplyForm({ offerId }: { offerId: string }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { summary: offer } = useOfferQuery(offerId);
  const submitApplication = useSubmitApplicationMutation();
  const form = useSchemaForm(applicationInputSchema, { offerId, coverNote: '' });

  return (
    <FormScreen
      title={t('applications.yourApplication')}
      submitLabel={t('applications.send')}
      form={form}
      draftName={`application:${offerId}`}
      onSubmit={submitApplication.mutateAsync}
      onSuccess={() => {
        router.back();
        showToast('success', t('applications.sentToast'));
      }}
    >
      {offer && (
        <Card>
          <CompanyHeader company={offer.company} offerTitle={offer.title} />
        </Card>
      )}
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
  const offerId = useIdParameter();
  return (
    <FormLoader title={t('applications.yourApplication')} query={useProfileQuery()}>
      {({ missingFields }) =>
        missingFields.length === 0 ? (
          <ApplyForm offerId={offerId} />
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
