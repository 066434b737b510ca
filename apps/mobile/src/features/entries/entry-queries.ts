import type { EntriesByKind, Entry, EntryKind } from '@fach/domain/entries/entry-schemas';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { hashKey, useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { ignoreNotFoundError } from '../../api/ignore-not-found-error.ts';
import { invalidateResources } from '../../api/query-cache.ts';
import { useApiQuery } from '../../api/use-api-query.ts';
import { useServices } from '../../services/services.ts';

function getEntriesPath(kind: EntryKind): string {
  return `/me/${kind}-entries`;
}

export function useEntriesQuery<Kind extends EntryKind>(kind: Kind): UseQueryResult<EntriesByKind[Kind][]> {
  const { api } = useServices();
  return useApiQuery({
    queryKey: ['entries', 'list', kind],
    queryFn: async () => (await api.get<Page<EntriesByKind[Kind]>>(getEntriesPath(kind))).items,
  });
}

export function useSaveEntryMutation(
  kind: EntryKind,
  { isNew }: { isNew: boolean },
): UseMutationResult<void, Error, Entry> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: async (entry) => {
      const createdEntry = isNew ? await api.post<Entry>(getEntriesPath(kind), entry) : null;
      // After a lost response, POST returns the entry of the first request, without the edits made since.
      if (hashKey([createdEntry]) !== hashKey([entry])) {
        await api.put(`${getEntriesPath(kind)}/${entry.id}`, entry);
      }
    },
    onSettled: () => invalidateResources(queryClient, 'entries'),
  });
}

export function useDeleteEntryMutation(kind: EntryKind): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (entryId) => api.delete(`${getEntriesPath(kind)}/${entryId}`).catch(ignoreNotFoundError),
    onSuccess: () => invalidateResources(queryClient, 'entries'),
  });
}
