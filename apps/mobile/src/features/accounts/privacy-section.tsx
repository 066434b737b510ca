import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/list-card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Section } from '../../ui/section.tsx';
import { AnalyticsConsentRow } from './analytics-consent-row.tsx';
import { ExportRow } from './export-row.tsx';

export function PrivacySection(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Section title={t('accounts.privacy')}>
      <ListCard>
        <AnalyticsConsentRow />
        <ListRow title={t('blocks.title')} onPress={() => router.navigate('/blocks')} />
        <ExportRow />
      </ListCard>
    </Section>
  );
}
