import type { EducationEntry, ExperienceEntry } from '@fach/domain/entries/entry-schemas';
import type { Timestamp } from '../../database/column-types.ts';

interface OwnershipColumns {
  userId: string;
  createdAt: Timestamp;
}

export interface EntryTables {
  experienceEntries: ExperienceEntry & OwnershipColumns;
  educationEntries: EducationEntry & OwnershipColumns;
}
