import { QUALIFICATION_DEFINITIONS, type QualificationDefinition } from './qualification-catalogue.ts';

/** Orders by relevance: those whose first trade is in `trades`, those that list one of them, those for every trade. */
export function listSuggestedQualifications(trades: string[]): QualificationDefinition[] {
  if (trades.length === 0) {
    return [];
  }
  return [
    ...new Set([
      ...QUALIFICATION_DEFINITIONS.filter((definition) => trades.some((trade) => definition.trades[0] === trade)),
      ...QUALIFICATION_DEFINITIONS.filter((definition) => trades.some((trade) => definition.trades.includes(trade))),
      ...QUALIFICATION_DEFINITIONS.filter((definition) => definition.trades.length === 0),
    ]),
  ];
}
