import { LEGAL_DOCUMENT_NAMES } from '@fach/domain/legal/legal-documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useOpenLegalDocument } from './use-open-legal-document.ts';

export function TermsNotice(): ReactNode {
  const { t } = useTranslation();
  const openLegalDocument = useOpenLegalDocument();
  return (
    <Column>
      <Text variant="detail" color="textMuted">
        {t('accounts.legal.acceptance')}
      </Text>
      <Row isWrapping gap={0} style={{ columnGap: 20 }}>
        {LEGAL_DOCUMENT_NAMES.map((name) => (
          <Button
            key={name}
            variant="link"
            label={t(`accounts.legal.${name}`)}
            onPress={() => openLegalDocument(name)}
          />
        ))}
      </Row>
    </Column>
  );
}
