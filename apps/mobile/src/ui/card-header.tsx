import type { ReactNode } from 'react';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';

interface CardHeaderProps {
  avatar: ReactNode;
  title: string;
  /** Follows the title, such as a verification mark. */
  titleIcon?: ReactNode;
  /** Greys the avatar and the title. */
  isMuted?: boolean;
  subtitle?: string;
  /** Follows the subtitle, such as a verification mark. */
  subtitleIcon?: ReactNode;
  /** Keeps the text clear of the card's `cornerAction`. */
  hasCornerAction?: boolean;
}

export function CardHeader({
  avatar,
  title,
  titleIcon,
  isMuted,
  subtitle,
  subtitleIcon,
  hasCornerAction,
}: CardHeaderProps): ReactNode {
  return (
    <Row gap={12} align="flex-start" style={hasCornerAction && { paddingRight: 28 }}>
      <Column style={isMuted && { opacity: 0.5 }}>{avatar}</Column>
      <Column isFlexible style={{ alignSelf: 'center' }}>
        <Row gap={4}>
          <Text variant="heading" color={isMuted ? 'textMuted' : 'text'}>
            {title}
          </Text>
          {titleIcon}
        </Row>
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
