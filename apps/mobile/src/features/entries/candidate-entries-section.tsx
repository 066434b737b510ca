import type { EntriesByKind, EntryKind } from '@fach/domain/entries/entry-schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/section.tsx';
import { EntryList } from './entry-list.tsx';

interface CandidateEntriesSectionProps {
  kind: EntryKind;
  entries: EntriesByKind[EntryKind][];
}

export function CandidateEntriesSection({ kind, entries }: CandidateEntriesSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    entries.length > 0 && (
      <Section title={t(`entries.${kind}.title`)}>
        <EntryList entries={entries} />
      </Section>
    )
  );
}
