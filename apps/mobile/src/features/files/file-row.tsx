import type { ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { MIN_TOUCH_SIZE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { FileThumbnail } from './file-thumbnail.tsx';
import { useOpenFileMutation } from './use-open-file-mutation.ts';

interface FileRowProps {
  /** The API path of the resource whose file the row opens. */
  resourcePath: string;
  title: string;
  subtitle: string;
  thumbnail?: ImageSource;
  /** A button at the end of the row. */
  action?: ReactNode;
  /** Badges under the subtitle. */
  children?: ReactNode;
}

export function FileRow({ resourcePath, title, subtitle, thumbnail, action, children }: FileRowProps): ReactNode {
  const openFile = useOpenFileMutation();
  return (
    <Row gap={0} style={action ? styles.rowWithAction : undefined}>
      <Touchable
        requiresConnection
        disabled={openFile.isPending}
        aria-busy={openFile.isPending}
        onPress={() => openFile.mutate(resourcePath)}
        style={styles.file}
      >
        <FileThumbnail image={thumbnail} isLoading={openFile.isPending} />
        <Column isFlexible gap={4} align="flex-start">
          <Column style={styles.texts}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="detail" color="textMuted">
              {subtitle}
            </Text>
          </Column>
          {children}
        </Column>
      </Touchable>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligns the action's icon, and not its larger touch target, with the card's padding.
  rowWithAction: { marginRight: -12 },
  file: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { alignSelf: 'stretch' },
});
