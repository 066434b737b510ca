import { reportInputSchema, type ReportTarget, reportTargetSchema } from '@fach/domain/reports/report-schemas';
import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { useServices } from '../../services/services.ts';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { EMAIL_INPUT_PROPS, TextField } from '../../ui/forms/text-field.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { Notice } from '../../ui/notice.tsx';
import { showToast } from '../../ui/toast.tsx';
import { useSession } from '../sign-in/use-session.ts';
import { ReportReasonField } from './report-reason-field.tsx';

function ReportForm({ target }: { target: ReportTarget }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const locale = useLocale();
  const { api } = useServices();
  const isVisitor = !useSession();
  const form = useSchemaForm(reportInputSchema, {
    ...target,
    locale,
    details: '',
    reporterName: '',
    reporterEmail: '',
    // The notice in the form says that sending confirms it.
    goodFaithConfirmed: true,
  });

  return (
    <FormScreen
      title={t(`reports.titles.${target.targetType}`)}
      submitLabel={t('reports.send')}
      form={form}
      onSubmit={(report) => api.post('/reports', report)}
      onSuccess={() => {
        router.back();
        showToast('success', t('reports.sentToast'));
      }}
    >
      <ReportReasonField control={form.control} name="reason" label={t('reports.fields.reason')} />
      <TextField
        control={form.control}
        name="details"
        label={t('reports.fields.details')}
        hint={t('reports.detailsHint')}
        isOptional
        multiline
      />
      {isVisitor && (
        <>
          <TextField
            control={form.control}
            name="reporterName"
            label={t('reports.fields.reporterName')}
            autoComplete="name"
            isOptional
          />
          <TextField
            {...EMAIL_INPUT_PROPS}
            control={form.control}
            name="reporterEmail"
            label={t('reports.fields.reporterEmail')}
            hint={t('reports.emailHint')}
            isOptional
          />
        </>
      )}
      <Notice message={t('reports.goodFaithNotice')} />
    </FormScreen>
  );
}

export function ReportScreen(): ReactNode {
  const target = reportTargetSchema.safeParse(useLocalSearchParams()).data;
  return target ? <ReportForm target={target} /> : <Redirect href="/" />;
}
