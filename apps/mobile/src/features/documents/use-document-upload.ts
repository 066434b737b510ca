import { type Document, type DocumentInput, documentInputSchema } from '@fach/domain/documents/document-schemas';
import { useEffect, useState } from 'react';
import { invalidateResources } from '../../api/query-cache.ts';
import { useServices } from '../../services/services.ts';
import { useFileTransfers } from '../files/use-file-transfers.ts';
import type { NewDocument } from './new-document-schema.ts';

interface DocumentUpload {
  uploadDocument: (newDocument: NewDocument) => Promise<void>;
  cancelUpload: () => void;
  /** `null` unless an upload is running. */
  sentPercent: number | null;
}

function toUploadFields(
  id: string,
  { validUntil, requiresApplication, ...texts }: DocumentInput,
): Record<string, string> {
  return { id, ...texts, ...(validUntil && { validUntil }), requiresApplication: String(requiresApplication) };
}

/** Unmounting cancels a running upload. */
export function useDocumentUpload(): DocumentUpload {
  const { api, queryClient } = useServices();
  const { uploadFile } = useFileTransfers();
  const [abortController, setAbortController] = useState<AbortController | null>(null);
  const [sentPercent, setSentPercent] = useState(0);

  useEffect(() => () => abortController?.abort(), [abortController]);

  async function sendDocument({ file, ...input }: NewDocument, signal: AbortSignal): Promise<void> {
    const document = await uploadFile<Document>('/documents/upload', {
      method: 'POST',
      fileUri: file.uri,
      fields: toUploadFields(file.documentId, input),
      signal,
      onProgress: (sentFraction) => setSentPercent(Math.round(sentFraction * 100)),
    });
    // A retry after a lost response returns the first attempt's document, without the edits made since.
    if (documentInputSchema.keyof().options.some((name) => document[name] !== input[name])) {
      await api.patch(`/documents/${document.id}`, input);
    }
  }

  function uploadDocument(newDocument: NewDocument): Promise<void> {
    const controller = new AbortController();
    setAbortController(controller);
    setSentPercent(0);
    return sendDocument(newDocument, controller.signal).finally(() => {
      setAbortController(null);
      invalidateResources(queryClient, 'documents', 'profile');
    });
  }

  return { uploadDocument, cancelUpload: () => abortController?.abort(), sentPercent: abortController && sentPercent };
}
