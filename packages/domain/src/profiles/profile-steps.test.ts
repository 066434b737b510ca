import { expect, it } from 'vitest';
import { findNextProfileStep } from './profile-steps.ts';

const COMPLETE_PARTS = {
  phone: '+48600123456',
  experience: [{}],
  qualifications: [{}],
  documents: [{}],
  languages: [{}],
  education: [{}],
};

it('returns no step when every part is filled in', () => {
  expect(findNextProfileStep(COMPLETE_PARTS, [])).toBeUndefined();
});

it('returns the most valuable of the empty parts', () => {
  expect(findNextProfileStep({ ...COMPLETE_PARTS, education: [], experience: [] }, [])).toBe('experience');
});

it('omits a skipped step', () => {
  expect(findNextProfileStep({ ...COMPLETE_PARTS, phone: null, documents: [] }, ['phone'])).toBe('documents');
});
