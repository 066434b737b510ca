import { useRouter } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/button.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Footer } from '../../ui/screen.tsx';
import { JobsScreen } from '../offer-search/jobs-screen.tsx';

/** The Jobs screen for a visitor, with sign-in in place of the tab bar. */
export function BrowseScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  return (
    <Column isFlexible>
      <JobsScreen />
      <Footer bottomInset={insets.bottom}>
        <Row>
          <IconButton
            isOutlined
            icon={ArrowLeft}
            label={t('signIn.back')}
            onPress={() => router.dismissTo('/welcome')}
          />
          <Button isFlexible variant="primary" label={t('signIn.signIn')} onPress={() => router.navigate('/sign-in')} />
        </Row>
      </Footer>
    </Column>
  );
}
