import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { type ColorName, TYPOGRAPHY } from './theme.ts';

interface HeaderTextProps {
  text: string;
  icon: ReactNode;
  variant: keyof typeof TYPOGRAPHY;
  color: ColorName;
}

/** The icon precedes the first line. A wrapped text fills its row, and would push a trailing icon to the far edge. */
function HeaderText({ text, icon, variant, color }: HeaderTextProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap={4} align="flex-start">
      {icon ? (
        <Column justify="center" style={{ height: TYPOGRAPHY[variant].lineHeight * fontScale }}>
          {icon}
        </Column>
      ) : null}
      <Text variant={variant} color={color}>
        {text}
      </Text>
    </Row>
  );
}

interface CardHeaderProps {
  avatar: ReactNode;
  title: string;
  /** Precedes the title, such as a verification mark. */
  titleIcon?: ReactNode;
  /** Greys the avatar and the title. */
  isMuted?: boolean;
  subtitle?: string;
  /** Precedes the subtitle, such as a verification mark. */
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
        <HeaderText variant="heading" color={isMuted ? 'textMuted' : 'text'} text={title} icon={titleIcon} />
        {subtitle ? <HeaderText variant="detail" color="textMuted" text={subtitle} icon={subtitleIcon} /> : null}
      </Column>
    </Row>
  );
}
