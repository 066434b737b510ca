import { useRouter } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';

export function CompanySetupPrompt(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState icon={Building} title={t('companies.setup.title')} message={t('companies.setup.message')}>
      <Button variant="accent" label={t('companies.setup.action')} onPress={() => router.navigate('/company/edit')} />
    </EmptyState>
  );
}
