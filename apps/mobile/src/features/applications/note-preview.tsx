import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

export function NotePreview({ note }: { note: string | null }): ReactNode {
  if (note === null) {
    return null;
  }
  return (
    <Row>
      <Icon source={StickyNote} color="textMuted" size={16} />
      <Text variant="detail" color="textMuted" numberOfLines={2}>
        {note}
      </Text>
    </Row>
  );
}
