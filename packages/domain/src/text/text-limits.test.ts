import { describe, expect, it } from 'vitest';
import { applicationInputSchema, noteInputSchema } from '../applications/application-schemas.ts';
import { companyProfileInputSchema } from '../companies/company-schemas.ts';
import { documentInputSchema } from '../documents/document-schemas.ts';
import { educationInputSchema, experienceInputSchema } from '../entries/entry-schemas.ts';
import { toFieldError } from '../errors/field-errors.ts';
import { textContentSchema } from '../messages/message-schemas.ts';
import { offerFiltersSchema } from '../offer-search/offer-filters.ts';
import { offerInputSchema } from '../offers/offer-schemas.ts';
import { profileUpdateSchema } from '../profiles/profile-schemas.ts';
import { qualificationInputSchema } from '../qualifications/qualification-schemas.ts';
import { reportInputSchema } from '../reports/report-schemas.ts';
import { verificationInputSchema } from '../verifications/verification-schemas.ts';

function listFieldErrors(schema, fieldName, value) {
  const issues = schema.safeParse({ [fieldName]: value }, { reportInput: true }).error?.issues ?? [];
  return issues.map(toFieldError).filter(({ path }) => path === fieldName);
}

describe.each([
  ['application', applicationInputSchema, { coverNote: 1000 }],
  ['company profile', companyProfileInputSchema, { name: 120, city: 120, description: 2000 }],
  ['company’s note', noteInputSchema, { text: 2000 }],
  ['document', documentInputSchema, { title: 120 }],
  ['education entry', educationInputSchema, { school: 120, qualification: 120 }],
  ['experience entry', experienceInputSchema, { role: 120, employer: 120, description: 500 }],
  ['message', textContentSchema, { text: 2000 }],
  ['offer', offerInputSchema, { title: 120, description: 5000, requirements: 2000, city: 120, payText: 80 }],
  ['offer filters', offerFiltersSchema, { searchText: 120, city: 120 }],
  ['profile', profileUpdateSchema, { displayName: 80, headline: 120, city: 120 }],
  ['qualification', qualificationInputSchema, { scopeText: 120 }],
  ['report', reportInputSchema, { details: 2000, reporterName: 120 }],
  ['verification', verificationInputSchema, { registerNumber: 120 }],
])('%s', (_schemaName, schema, limitsByField) => {
  it.each(Object.entries(limitsByField))('accepts a %s of %i characters after trimming', (fieldName, limit) => {
    expect(listFieldErrors(schema, fieldName, ` ${'ż'.repeat(limit)} `)).toEqual([]);
  });

  it.each(Object.entries(limitsByField))('names the limit for a %s of over %i characters', (fieldName, limit) => {
    expect(listFieldErrors(schema, fieldName, 'ż'.repeat(limit + 1))).toMatchObject([{ code: 'too_long', limit }]);
  });
});

it.each([
  [30, []],
  [31, [{ code: 'too_many', limit: 30 }]],
])('validates %i skills', (skillCount, expectedErrors) => {
  const skills = Array.from({ length: skillCount }, (_item, index) => `Skill ${index}`);

  expect(listFieldErrors(profileUpdateSchema, 'skills', skills)).toMatchObject(expectedErrors);
});
