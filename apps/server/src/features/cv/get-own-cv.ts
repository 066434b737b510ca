import { hash } from 'node:crypto';
import { type CvContent, cvContentSchema, type OwnCv } from '@fach/domain/cv/cv-schemas';
import { parsePhoneNumberWithError } from 'libphonenumber-js/max';
import type { QueryContext } from '../../dependencies.ts';
import { listOwnDocuments } from '../documents/document-queries.ts';
import { listEntries } from '../entries/entry-queries.ts';
import { getProfile } from '../profiles/profile-queries.ts';
import { listQualifications } from '../qualifications/qualification-queries.ts';

async function getCvContent(context: QueryContext, userId: string): Promise<CvContent> {
  const { database } = context;
  const [profile, user, experienceEntries, educationEntries, qualifications, documents] = await Promise.all([
    getProfile(context, userId),
    database.selectFrom('users').select('email').where('id', '=', userId).executeTakeFirst(),
    listEntries(database, 'experience', userId),
    listEntries(database, 'education', userId),
    listQualifications(database, userId),
    listOwnDocuments(context, userId),
  ]);
  // Parsing removes the fields that a CV does not show and fixes the order of keys, so equal content has one hash.
  return cvContentSchema.parse({
    ...profile,
    phone: profile.phone && parsePhoneNumberWithError(profile.phone).formatInternational(),
    email: user?.email ?? null,
    experienceEntries,
    educationEntries,
    qualifications,
    documents: documents.filter((document) => !document.requiresApplication),
  } satisfies CvContent);
}

export async function getOwnCv(context: QueryContext, userId: string): Promise<OwnCv> {
  const [content, storedFile] = await Promise.all([
    getCvContent(context, userId),
    context.database.selectFrom('cvFiles').selectAll().where('userId', '=', userId).executeTakeFirst(),
  ]);
  const contentHash = hash('sha256', JSON.stringify(content));
  if (!storedFile) {
    return { content, contentHash, file: null };
  }
  const { locale, generatedAt } = storedFile;
  const isOutdated = storedFile.contentHash !== contentHash || storedFile.requiresApplication;
  return { content, contentHash, file: { locale, generatedAt, isOutdated } };
}
