import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge.tsx';
import { Card } from '../../ui/card.tsx';
import { Row } from '../../ui/layout.tsx';
import { Section } from '../../ui/section.tsx';

export function SkillsSection({ skills }: { skills: string[] }): ReactNode {
  const { t } = useTranslation();
  if (skills.length === 0) {
    return null;
  }
  return (
    <Section title={t('profiles.fields.skills')}>
      <Card>
        <Row isWrapping>
          {skills.map((skill) => (
            <Badge key={skill} label={skill} />
          ))}
        </Row>
      </Card>
    </Section>
  );
}
