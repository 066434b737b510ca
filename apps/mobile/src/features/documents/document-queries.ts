import type { Document, DocumentInput } from '@fach/domain/documents/document-schemas';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { ignoreNotFoundError } from '../../api/ignore-not-found-error.ts';
import { invalidateResources } from '../../api/query-cache.ts';
import { useApiQuery } from '../../api/use-api-query.ts';
import { useServices } from '../../services/services.ts';
import { useCvGenerator } from '../cv/use-cv-generator.ts';

export function useDocumentsQuery(): UseQueryResult<Document[]> {
  const { api } = useServices();
  return useApiQuery({
    queryKey: ['documents', 'detail'],
    queryFn: async () => (await api.get<Page<Document>>('/documents')).items,
  });
}

export function useUpdateDocumentMutation(document: Document): UseMutationResult<void, Error, DocumentInput> {
  const { api, queryClient } = useServices();
  const { refreshStoredCv } = useCvGenerator();
  return useMutation({
    mutationFn: async (input) => {
      await api.patch(`/documents/${document.id}`, input);
      if (input.requiresApplication) {
        // The server restricts a stored CV that may list the title, until a new one replaces it.
        await refreshStoredCv();
      }
    },
    onSettled: () => invalidateResources(queryClient, 'documents'),
  });
}

export function useDeleteDocumentMutation(document: Document): UseMutationResult<void, Error, void> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () => api.delete(`/documents/${document.id}`).catch(ignoreNotFoundError),
    onSuccess: () => invalidateResources(queryClient, 'documents', 'qualifications', 'profile'),
  });
}
