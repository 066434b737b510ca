import type { Qualification } from '@fach/domain/qualifications/qualification-schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout.tsx';
import { ListCard } from '../../ui/list-card.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { ExplainedQualificationRow } from './explained-qualification-row.tsx';
import { QualificationBadges } from './qualification-badges.tsx';
import { useFormatValidity } from './use-format-validity.ts';

export function CandidateQualificationsSection({ qualifications }: { qualifications: Qualification[] }): ReactNode {
  const { t } = useTranslation();
  const formatValidity = useFormatValidity();
  if (qualifications.length === 0) {
    return null;
  }

  return (
    <Section title={t('qualifications.title')}>
      <ListCard>
        {qualifications.map((qualification) => (
          <Column key={qualification.code}>
            <ExplainedQualificationRow code={qualification.code} subtitle={formatValidity(qualification.validUntil)} />
            <QualificationBadges qualification={qualification} />
          </Column>
        ))}
        <Text variant="detail" color="textMuted">
          {t('qualifications.selfDeclared')}
        </Text>
      </ListCard>
    </Section>
  );
}
