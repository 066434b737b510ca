import type { EntriesByKind, EntryKind } from '@fach/domain/entries/entry-schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdParameter } from '../../navigation/use-id-parameter.ts';
import { FormLoader } from '../../ui/forms/form-loader.tsx';
import { useEntriesQuery } from './entry-queries.ts';

interface EntryFormLoaderProps<Kind extends EntryKind> {
  kind: Kind;
  /** Receives the entry with the route's id, or `undefined` if it is not stored yet. */
  children: (entry: EntriesByKind[Kind] | undefined) => ReactNode;
}

export function EntryFormLoader<Kind extends EntryKind>({ kind, children }: EntryFormLoaderProps<Kind>): ReactNode {
  const { t } = useTranslation();
  const entryId = useIdParameter();
  const titleKey: `entries.${EntryKind}.title` = `entries.${kind}.title`;
  return (
    <FormLoader title={t(titleKey)} query={useEntriesQuery(kind)}>
      {(entries) => children(entries.find((entry) => entry.id === entryId))}
    </FormLoader>
  );
}
