import type { ReactNode } from 'react';
import { Icon, type IconSource } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';

/** A labelled value. In a wrapping `Row`, facts form two columns. */
export function Fact({ icon, label, value }: { icon: IconSource; label: string; value: string }): ReactNode {
  return (
    <Row accessible align="flex-start" style={{ flexGrow: 1, flexBasis: 140 }}>
      <Icon source={icon} color="textMuted" size={18} />
      <Column isFlexible>
        <Text variant="detail" color="textMuted">
          {label}
        </Text>
        <Text variant="bodyStrong">{value}</Text>
      </Column>
    </Row>
  );
}
