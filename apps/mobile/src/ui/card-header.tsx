import type { ReactNode } from 'react';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';

interface CardHeaderProps {
  avatar: ReactNode;
  title: string;
  subtitle?: string;
  /** Follows the subtitle, such as a verification mark. */
  subtitleIcon?: ReactNode;
  /** Keeps the text clear of the card's `cornerAction`. */
  hasCornerAction?: boolean;
}

export function CardHeader({ avatar, title, subtitle, subtitleIcon, hasCornerAction }: CardHeaderProps): ReactNode {
  return (
    <Row gap={12} align="flex-start" style={hasCornerAction && { paddingRight: 28 }}>
      {avatar}
      <Column isFlexible style={{ alignSelf: 'center' }}>
        <Text variant="heading">{title}</Text>
        {subtitle ? (
          <Row gap={4}>
            <Text variant="detail" color="textMuted">
              {subtitle}
            </Text>
            {subtitleIcon}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
}
