import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/list-card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { Section } from '../../ui/section.tsx';
import { SignOutButton } from '../sign-in/sign-out-button.tsx';
import { useSession } from '../sign-in/use-session.ts';
import { LanguagePicker } from './language-picker.tsx';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  return (
    <Screen title={t('accounts.settings')}>
      <ScrollContent>
        <Section title={t('accounts.language')}>
          <LanguagePicker />
        </Section>
        <Section title={t('accounts.account')}>
          <ListCard>
            {session && <ListRow icon={Mail} title={session.user.email} subtitle={t('signIn.email')} />}
          </ListCard>
          <SignOutButton />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
