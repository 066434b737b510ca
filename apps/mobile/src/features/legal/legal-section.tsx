import { LEGAL_DOCUMENT_NAMES } from '@fach/domain/legal/legal-documents';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/icon.tsx';
import { ListCard } from '../../ui/list-card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Section } from '../../ui/section.tsx';
import { useOpenLegalDocument } from './use-open-legal-document.ts';

export function LegalSection(): ReactNode {
  const { t } = useTranslation();
  const openLegalDocument = useOpenLegalDocument();
  return (
    <Section title={t('accounts.legal.title')}>
      <ListCard>
        {LEGAL_DOCUMENT_NAMES.map((name) => (
          <ListRow
            key={name}
            title={t(`accounts.legal.${name}`)}
            trailing={<Icon source={ExternalLink} color="textMuted" size={20} />}
            requiresConnection
            onPress={() => openLegalDocument(name)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
