import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/dependencies.ts';
import { ListCard } from '../../ui/list-card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { LegalSection } from '../legal/legal-section.tsx';
import { GeoNamesCredit } from '../localities/geonames-credit.tsx';
import { NotificationSettings } from '../notifications/notification-settings.tsx';
import { SignOutButton } from '../sign-in/sign-out-button.tsx';
import { useSession } from '../sign-in/use-session.ts';
import { DeleteAccountButton } from './delete-account-button.tsx';
import { LanguagePicker } from './language-picker.tsx';
import { PrivacySection } from './privacy-section.tsx';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useDependencies();
  const session = useSession();
  return (
    <Screen title={t('accounts.settings')}>
      <ScrollContent>
        <Section title={t('accounts.language')}>
          <LanguagePicker />
        </Section>
        <NotificationSettings />
        <PrivacySection />
        <LegalSection />
        <Section title={t('accounts.account')}>
          <ListCard>
            {session && <ListRow icon={Mail} title={session.user.email} subtitle={t('signIn.email')} />}
          </ListCard>
          <SignOutButton />
          <DeleteAccountButton />
        </Section>
        <Text variant="caption" color="textMuted" isCentered>
          Fach {appVersion}
        </Text>
        <GeoNamesCredit />
      </ScrollContent>
    </Screen>
  );
}
