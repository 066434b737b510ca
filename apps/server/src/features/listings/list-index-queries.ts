import { type Circle, listOverlappingCells, toTradeCells } from './grid-cells.ts';
import { joinConditions, toAttributeConditions, UNIVERSAL_LEXEME } from './lexemes.ts';

/** A circle up to this radius usually holds fewer listings than any other filter matches. */
const MAX_SELECTIVE_RADIUS_KM = 50;
/** Each number of queries is another statement that every connection keeps prepared. */
const MAX_QUERY_COUNT = 12;

function countAlternatives(condition: string): number {
  return condition.split('|').length;
}

/** Returns one query for all conditions without alternatives, and then the others, shortest first. */
function sortByCost(conditions: string[]): string[] {
  const { simple, compound = [] } = Object.groupBy(conditions, (condition) =>
    countAlternatives(condition) === 1 ? 'simple' : 'compound',
  );
  const sortedConditions = compound.toSorted((first, second) => countAlternatives(first) - countAlternatives(second));
  return simple ? [joinConditions(simple), ...sortedConditions] : sortedConditions;
}

function listOrderedQueries(trades: string[], circle: Circle | undefined, conditions: string[]): string[] {
  const cells = circle ? listOverlappingCells(circle) : [];
  const [trade, otherTrade] = trades;
  if (circle && trade && !otherTrade) {
    return [...toAttributeConditions({ tradeCell: toTradeCells(trade, cells) }), ...sortByCost(conditions)];
  }

  const cellConditions = toAttributeConditions({ cell: cells });
  const otherConditions = [...toAttributeConditions({ trade: trades }), ...conditions];
  return circle && circle.radiusKm <= MAX_SELECTIVE_RADIUS_KM
    ? [...cellConditions, ...sortByCost(otherConditions)]
    : sortByCost([...cellConditions, ...otherConditions]);
}

/**
 * Lists the queries that a listing must all match. GIN tests separate queries in order, and stops at the first that
 * fails. A test's cost grows with the query's lexeme count, so the selective or cheap queries come first.
 */
export function listIndexQueries(trades: string[], circle: Circle | undefined, conditions: string[]): string[] {
  const queries = listOrderedQueries(trades, circle, conditions);
  const lastIndex = Math.min(queries.length, MAX_QUERY_COUNT) - 1;
  return lastIndex < 0
    ? [UNIVERSAL_LEXEME]
    : [...queries.slice(0, lastIndex), joinConditions(queries.slice(lastIndex))];
}
