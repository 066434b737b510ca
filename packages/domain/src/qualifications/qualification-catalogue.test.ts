import { expect, it } from 'vitest';
import { tradeSchema } from '../trades/trades.ts';
import { listSuggestedQualifications } from './list-suggested-qualifications.ts';
import {
  findOriginalQualificationName,
  findQualificationDefinition,
  QUALIFICATION_DEFINITIONS,
} from './qualification-catalogue.ts';

it('has a transitively closed implies relation', () => {
  for (const { code, implies } of QUALIFICATION_DEFINITIONS) {
    const indirectCodes = implies.flatMap((impliedCode) => findQualificationDefinition(impliedCode).implies);

    expect(implies, code).toEqual(expect.arrayContaining(indirectCodes));
  }
});

it('has a symmetric comparableTo relation', () => {
  for (const { code, comparableTo } of QUALIFICATION_DEFINITIONS) {
    for (const comparableCode of comparableTo) {
      expect(findQualificationDefinition(comparableCode).comparableTo).toContain(code);
    }
  }
});

it('refers only to known trades', () => {
  const trades = QUALIFICATION_DEFINITIONS.flatMap((definition) => definition.trades);

  expect(tradeSchema.options).toEqual(expect.arrayContaining(trades));
});

it.each([
  ['sep_g1_e', 'de', 'SEP G1 E (elektryczne, eksploatacja)'],
  ['sep_g1_e', 'pl', undefined],
  ['iso_9606_1_141', 'de', undefined],
])('returns the original name of %s for locale %s', (code, locale, expectedName) => {
  expect(findOriginalQualificationName(code, locale)).toBe(expectedName);
});

it('suggests a welding certificate first for a welder', () => {
  expect(listSuggestedQualifications(['welder'])[0].category).toBe('welding');
});
