import { findQualificationDefinition } from '@fach/domain/qualifications/qualification-catalogue';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../ui/forms/form-loader.tsx';
import { useDocumentsQuery } from '../documents/document-queries.ts';
import { QualificationForm } from './qualification-form.tsx';
import { useQualificationsQuery } from './qualification-queries.ts';

/** Adds the qualification that the route names, or edits it if the tradesperson holds it. */
export function QualificationScreen(): ReactNode {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  const qualificationsQuery = useQualificationsQuery();
  const documents = useDocumentsQuery().data ?? [];
  const definition = findQualificationDefinition(code);
  if (!definition) {
    return <Redirect href="/profile" />;
  }

  return (
    <FormLoader title={t('qualifications.itemTitle')} query={qualificationsQuery}>
      {({ items }) => (
        <QualificationForm
          key={code}
          definition={definition}
          qualification={items.find((item) => item.code === code)}
          documents={documents}
        />
      )}
    </FormLoader>
  );
}
