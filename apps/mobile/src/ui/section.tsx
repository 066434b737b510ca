import type { ReactNode } from 'react';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap={action ? 0 : 8}>
      <Row justify="space-between">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {action}
      </Row>
      <Column gap={12}>{children}</Column>
    </Column>
  );
}
