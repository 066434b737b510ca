import { describe, expect, it } from 'vitest';
import { matchRequirements } from './requirement-match.ts';

const TODAY = '2027-03-10';
const YESTERDAY = '2027-03-09';
const OFFER = { trade: 'welder', requiredQualifications: [], requiredLanguages: [] };
const CREDENTIALS = { trades: ['welder'], qualifications: [], languages: [] };

/** `expiryDates` maps each held code to its `validUntil`. */
function matchQualifications(requiredQualifications, expiryDates, trades = CREDENTIALS.trades) {
  const qualifications = Object.entries(expiryDates).map(([code, validUntil]) => ({ code, validUntil }));
  return matchRequirements({ ...OFFER, requiredQualifications }, { ...CREDENTIALS, trades, qualifications }, TODAY);
}

describe('a qualification', () => {
  it.each([
    ['met', 'it has no expiry date', 'vt2', { vt2: null }],
    ['met', 'it is valid through today', 'vt2', { vt2: TODAY }],
    ['met', 'a held one implies it', 'scc_operative', { scc_supervisor: null }],
    [
      'met',
      'it has lapsed and a valid one implies it',
      'scc_operative',
      { scc_operative: YESTERDAY, scc_supervisor: null },
    ],
    ['comparable', 'a held one is comparable', 'scc_operative', { vca_basic: null }],
    ['comparable', 'a held one implies a comparable one', 'scc_operative', { vca_supervisor: null }],
    [
      'comparable',
      'it has lapsed and a valid one is comparable',
      'scc_operative',
      { scc_operative: YESTERDAY, vca_basic: null },
    ],
    ['expired', 'it lapsed yesterday', 'vt2', { vt2: YESTERDAY }],
    ['expired', 'the one that implies it has lapsed', 'scc_operative', { scc_supervisor: YESTERDAY }],
    ['missing', 'the comparable one has lapsed', 'scc_operative', { vca_basic: YESTERDAY }],
    ['missing', 'only a narrower one is held', 'scc_supervisor', { scc_operative: null }],
    ['missing', 'none is held', 'vt2', {}],
  ])('is %s when %s', (expectedStatus, _condition, requiredCode, expiryDates) => {
    const match = matchQualifications([requiredCode], expiryDates);

    expect(match.requirements).toMatchObject([{ code: requiredCode, status: expectedStatus }]);
  });

  it('names the held qualification that determines its status', () => {
    const match = matchQualifications(['scc_operative'], { vt2: null, scc_supervisor: YESTERDAY });

    expect(match.requirements[0].heldQualification).toEqual({ code: 'scc_supervisor', validUntil: YESTERDAY });
  });
});

describe('a vocational qualification', () => {
  it.each([
    ['met', 'gesellenbrief', 'welder'],
    ['comparable', 'czeladnik', 'welder'],
    ['missing', 'gesellenbrief', 'painter'],
    ['missing', 'czeladnik', 'painter'],
  ])('is %s in a welding offer for the %s of a %s', (expectedStatus, heldCode, trade) => {
    const match = matchQualifications(['gesellenbrief'], { [heldCode]: null }, [trade]);

    expect(match.requirements[0].status).toBe(expectedStatus);
  });
});

describe('a language', () => {
  it.each([
    ['missing', 'de', 'basic'],
    ['met', 'de', 'conversational'],
    ['met', 'de', 'fluent'],
    ['missing', 'pl', 'fluent'],
  ])('conversational German is %s for %s at level %s', (expectedStatus, language, level) => {
    const offer = { ...OFFER, requiredLanguages: [{ language: 'de', level: 'conversational' }] };

    const match = matchRequirements(offer, { ...CREDENTIALS, languages: [{ language, level }] }, TODAY);

    expect(match.requirements).toEqual([{ code: 'de', level: 'conversational', status: expectedStatus }]);
  });
});

it('counts only the met requirements', () => {
  const expiryDates = { vt2: null, vca_basic: null, adr: YESTERDAY };

  const match = matchQualifications(['vt2', 'scc_operative', 'adr', 'first_aid'], expiryDates);

  expect(match).toMatchObject({ metCount: 1, totalCount: 4 });
});
