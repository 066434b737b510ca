import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './card.tsx';
import { Column } from './layout.tsx';
import { useColors } from './theme.ts';

const LINE_WIDTHS = ['70%', '45%', '90%'] as const;

export function Skeleton({ cardCount = 1 }: { cardCount?: number }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap={12}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={{ width, height: 20, borderRadius: 8, backgroundColor: colors.background }} />
          ))}
        </Card>
      ))}
    </Column>
  );
}
