import { expect, it } from 'vitest';
import { getVisibility, toVisibilityFields, visibilitySchema } from './profile-visibility.ts';

it.each(visibilitySchema.options)('reads %s back from its fields', (visibility) => {
  expect(getVisibility(toVisibilityFields(visibility))).toBe(visibility);
});

it('ignores verifiedCompaniesOnly while visibleInSearch is false', () => {
  expect(getVisibility({ visibleInSearch: false, verifiedCompaniesOnly: true })).toBe('hidden');
});
