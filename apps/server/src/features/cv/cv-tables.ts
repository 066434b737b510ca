import type { Locale } from '@fach/domain/locales/locales';
import type { Timestamp } from '../../database/column-types.ts';

interface CvFileColumns {
  fileKey: string;
  locale: Locale;
  generatedAt: Timestamp;
}

export interface CvTables {
  cvFiles: CvFileColumns & {
    userId: string;
    contentHash: string;
    /** Whether the PDF may list the title of a document that requires an application. */
    requiresApplication: boolean;
  };
  attachedCvs: CvFileColumns & { applicationId: string };
}
