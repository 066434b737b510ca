import type { Candidate } from '@fach/domain/candidates/candidate-schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/api-errors.ts';
import { ContactCard } from '../../ui/contact-card.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Section } from '../../ui/section.tsx';
import { CandidateFilesSection } from '../documents/candidate-files-section.tsx';
import { CandidateEntriesSection } from '../entries/candidate-entries-section.tsx';
import { LanguagesSection } from '../profiles/languages-section.tsx';
import { SkillsSection } from '../profiles/skills-section.tsx';
import { CandidateQualificationsSection } from '../qualifications/candidate-qualifications-section.tsx';
import { DailyLimitNotice } from './daily-limit-notice.tsx';

/** The sections of a candidate's profile that follow the overview. */
export function CandidateDetails({ query }: { query: UseQueryResult<Candidate> }): ReactNode {
  const { t } = useTranslation();
  if (!query.data && hasErrorCode(query.error, 'rate_limited')) {
    return <DailyLimitNotice error={query.error} />;
  }
  return (
    <QueryView query={query}>
      {(candidate) => (
        <>
          <Section title={t('common.contact')}>
            <ContactCard phone={candidate.phone} email={candidate.email} />
          </Section>
          <CandidateQualificationsSection qualifications={candidate.qualifications} />
          <CandidateFilesSection candidate={candidate} />
          <CandidateEntriesSection kind="experience" entries={candidate.experienceEntries} />
          <CandidateEntriesSection kind="education" entries={candidate.educationEntries} />
          <LanguagesSection profile={candidate} />
          <SkillsSection skills={candidate.skills} />
        </>
      )}
    </QueryView>
  );
}
