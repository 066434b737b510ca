import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';

export function CoverNoteSection({ coverNote }: { coverNote: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('applications.coverNote')}>
      <Card>
        <Text selectable>{coverNote}</Text>
      </Card>
    </Section>
  );
}
