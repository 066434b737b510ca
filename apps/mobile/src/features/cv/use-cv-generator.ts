import { hasCurrentCvFile } from '@fach/domain/cv/cv-rules';
import type { OwnCv } from '@fach/domain/cv/cv-schemas';
import { renderCvHtml } from '@fach/domain/cv/template/render-cv-html';
import { buildCvFileName } from '@fach/domain/files/file-names';
import type { Locale } from '@fach/domain/locales/locales';
import { useIsOffline } from '../../api/use-is-offline.ts';
import { useDependencies } from '../../ports/dependencies.ts';
import { useServices } from '../../services/services.ts';
import { useFileTransfers } from '../files/use-file-transfers.ts';
import { CV_PATH, CV_QUERY_KEY } from './cv-queries.ts';

interface CvGenerator {
  /** Prints and stores the CV, unless the stored one is current and in `locale`. */
  saveCv: (locale: Locale) => Promise<void>;
  /** Replaces an outdated stored CV, in the same language. */
  refreshStoredCv: () => Promise<void>;
  /** Prints `cv` and opens the share sheet. With a connection, it also stores the PDF. */
  shareCv: (cv: OwnCv, locale: Locale) => Promise<void>;
}

export function useCvGenerator(): CvGenerator {
  const { deviceFiles } = useDependencies();
  const { api, queryClient } = useServices();
  const { uploadFile } = useFileTransfers();
  const isOffline = useIsOffline();

  function printCv({ content }: OwnCv, locale: Locale): Promise<string> {
    return deviceFiles.printPdf(renderCvHtml(content, locale), buildCvFileName(content.displayName));
  }

  async function uploadCv({ contentHash }: OwnCv, locale: Locale, fileUri: string): Promise<void> {
    const cv = await uploadFile<OwnCv>(CV_PATH, { method: 'PUT', fileUri, fields: { locale, contentHash } });
    queryClient.setQueryData(CV_QUERY_KEY, cv);
  }

  return {
    async saveCv(locale) {
      const cv = await api.get<OwnCv>(CV_PATH);
      if (!hasCurrentCvFile(cv, locale)) {
        await uploadCv(cv, locale, await printCv(cv, locale));
      }
    },

    async refreshStoredCv() {
      const cv = await api.get<OwnCv>(CV_PATH);
      if (cv.file?.isOutdated) {
        await uploadCv(cv, cv.file.locale, await printCv(cv, cv.file.locale));
      }
    },

    async shareCv(cv, locale) {
      const fileUri = await printCv(cv, locale);
      const needsUpload = !isOffline && !hasCurrentCvFile(cv, locale);
      await Promise.all([
        deviceFiles.shareFile(fileUri, 'application/pdf'),
        needsUpload && uploadCv(cv, locale, fileUri),
      ]);
    },
  };
}
