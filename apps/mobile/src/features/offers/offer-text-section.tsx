import type { ReactNode } from 'react';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';

/** The text is selectable, so that the phone's own translator works on it. */
export function OfferTextSection({ title, text }: { title: string; text: string }): ReactNode {
  return (
    text !== '' && (
      <Section title={title}>
        <Text selectable>{text}</Text>
      </Section>
    )
  );
}
