import type { Locale } from '@fach/domain/locales/locales';
import type { Timestamp } from '../../database/column-types.ts';

interface CvFileColumns {
  fileKey: string;
  locale: Locale;
  generatedAt: Timestamp;
}

export interface CvTables {
  cvFiles: CvFileColumns & { userId: string; contentHash: string };
  attachedCvs: CvFileColumns & { applicationId: string };
}
