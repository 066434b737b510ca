import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from './list-card.tsx';
import { ListRow } from './list-row.tsx';
import { useOpenUrl } from './use-open-url.ts';

export function ContactCard({ phone, email }: { phone: string | null; email: string | null }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <ListCard>
      {phone && (
        <ListRow icon={Phone} title={t('common.call')} subtitle={phone} onPress={() => openUrl(`tel:${phone}`)} />
      )}
      {email && (
        <ListRow
          icon={Mail}
          title={t('common.sendEmail')}
          subtitle={email}
          onPress={() => openUrl(`mailto:${email}`)}
        />
      )}
    </ListCard>
  );
}
