import { addDuration } from '@fach/domain/dates/durations';
import type { DownloadLink, MimeType } from '@fach/domain/files/file-schemas';
import { createSigner, createVerifier } from 'fast-jwt';
import type { QueryContext } from '../../dependencies.ts';
import { deriveKey } from '../../derive-key.ts';
import { ApiError } from '../../http/api-error.ts';

const KEY_PURPOSE = 'download-link';
const LINK_DURATION = { minutes: 10 };

export interface NamedFile {
  fileKey: string;
  fileName: string;
  mimeType: MimeType;
}

/** Whoever holds the link can download `file`, so the caller must have checked access. */
export function createDownloadLink({ config, clock }: QueryContext, file: NamedFile): DownloadLink {
  const { fileKey, fileName, mimeType } = file;
  const expiresAt = addDuration(clock.getNow(), LINK_DURATION);
  const signClaims = createSigner({ key: deriveKey(config.APP_SECRET, KEY_PURPOSE), algorithm: 'HS256' });
  const token = signClaims({ fileKey, fileName, mimeType, exp: Math.floor(expiresAt.getTime() / 1000) });
  return { url: `${config.PUBLIC_URL}/files/${token}`, expiresAt: expiresAt.toISOString(), fileName, mimeType };
}

export function verifyDownloadToken({ config, clock }: QueryContext, token: string): NamedFile {
  const verifyToken = createVerifier({
    key: deriveKey(config.APP_SECRET, KEY_PURPOSE),
    algorithms: ['HS256'],
    clockTimestamp: clock.getNow().getTime(),
  });
  try {
    return verifyToken(token) as NamedFile;
  } catch {
    throw new ApiError('not_found', 'the download token is invalid or expired');
  }
}
