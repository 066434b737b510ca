import { Image } from 'expo-image';
import { useRouter } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import MapPin from 'lucide-react-native/icons/map-pin';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import appIcon from '../../../assets/icon.png';
import { Button } from '../../ui/button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListCard } from '../../ui/list-card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Footer } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { Text } from '../../ui/text.tsx';
import { CARD_RADIUS } from '../../ui/theme.ts';
import { LanguagePicker } from '../accounts/language-picker.tsx';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  return (
    <Column isFlexible style={{ paddingTop: insets.top }}>
      <ScrollContent>
        <LanguagePicker />
        <Column gap={20} justify="center" style={{ flexGrow: 1 }}>
          <Row gap={12}>
            <Image source={appIcon} style={{ width: 64, height: 64, borderRadius: CARD_RADIUS }} />
            <Text variant="display" color="primary">
              Fach
            </Text>
          </Row>
          <Text role="heading" variant="display">
            {t('signIn.welcome.title')}
          </Text>
          <ListCard>
            <ListRow icon={MapPin} title={t('signIn.welcome.findTitle')} subtitle={t('signIn.welcome.findText')} />
            <ListRow icon={Award} title={t('signIn.welcome.showTitle')} subtitle={t('signIn.welcome.showText')} />
            <ListRow icon={Send} title={t('signIn.welcome.followTitle')} subtitle={t('signIn.welcome.followText')} />
          </ListCard>
        </Column>
      </ScrollContent>
      <Footer bottomInset={insets.bottom}>
        <Button variant="accent" label={t('signIn.start')} onPress={() => router.navigate('/sign-in')} />
        <Button label={t('signIn.browse')} onPress={() => router.navigate('/browse')} />
      </Footer>
    </Column>
  );
}
