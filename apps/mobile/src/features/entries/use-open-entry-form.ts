import type { EntryKind } from '@fach/domain/entries/entry-schemas';
import { useRouter } from 'expo-router';
import { useDependencies } from '../../ports/dependencies.ts';

/** Without `entryId`, the form creates an entry. Its id is generated here, so a repeated request creates one row. */
export function useOpenEntryForm(): (kind: EntryKind, entryId?: string) => void {
  const router = useRouter();
  const { generateUuid } = useDependencies();
  return (kind, entryId) => router.navigate(`/profile/${kind}/${entryId ?? generateUuid()}`);
}
