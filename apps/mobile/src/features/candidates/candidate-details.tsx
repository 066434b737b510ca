import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactCard } from '../../ui/contact-card.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Section } from '../../ui/section.tsx';
import { SkillsSection } from '../profiles/skills-section.tsx';
import { useCandidateQuery } from './candidate-queries.ts';

/** The sections of a candidate's profile that follow the overview. */
export function CandidateDetails({ candidateId }: { candidateId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView query={useCandidateQuery(candidateId)}>
      {(candidate) => (
        <>
          <Section title={t('common.contact')}>
            <ContactCard phone={candidate.phone} email={candidate.email} />
          </Section>
          <SkillsSection skills={candidate.skills} />
        </>
      )}
    </QueryView>
  );
}
