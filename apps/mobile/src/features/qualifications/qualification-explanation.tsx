import {
  findOriginalQualificationName,
  findQualificationDefinition,
} from '@fach/domain/qualifications/qualification-catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

export function QualificationExplanation({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const originalName = findOriginalQualificationName(code, locale);
  return (
    <Column gap={4}>
      <Text variant="detail" selectable>
        {findQualificationDefinition(code)?.summaries[locale]}
      </Text>
      {originalName && (
        <Text variant="detail" color="textMuted" selectable>
          {t('qualifications.originalName', { name: originalName })}
        </Text>
      )}
    </Column>
  );
}
