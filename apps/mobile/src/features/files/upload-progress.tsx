import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';

export function UploadProgress({ percent, onCancel }: { percent: number; onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row gap={16}>
      <Column
        isFlexible
        gap={4}
        accessible
        role="progressbar"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Text variant="label">{t('documents.uploading', { percent })}</Text>
        <View style={[styles.bar, { backgroundColor: colors.border }]}>
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
        </View>
      </Column>
      <Button variant="link" label={t('common.cancel')} onPress={onCancel} />
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4 } });
