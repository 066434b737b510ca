import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildCvFileName, buildFileName } from './file-names.ts';

it.each([
  ['Świadectwo – Prüfung', 'Świadectwo – Prüfung.pdf'],
  ['MIG/MAG "135"', 'MIG MAG 135.pdf'],
  ['../../scan', 'scan.pdf'],
  ['first\r\nsecond', 'first second.pdf'],
  ['scan.JPG', 'scan.pdf'],
  ['???', 'document.pdf'],
])('names the title %j %j', (title, expectedName) => {
  expect(buildFileName(title, 'application/pdf')).toBe(expectedName);
});

it('keeps every name within the 255 bytes that file systems allow', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', minLength: 100, maxLength: 120 }), (title) => {
      expect(Buffer.byteLength(buildFileName(title, 'image/jpeg'))).toBeLessThanOrEqual(255);
    }),
  );
});

it.each([
  ['Łukasz Żółć', 'CV Łukasz Żółć.pdf'],
  [null, 'CV.pdf'],
])('names the CV of %j %j', (displayName, expectedName) => {
  expect(buildCvFileName(displayName)).toBe(expectedName);
});
