import { type Circle, listOverlappingCells, toTradeCells } from './grid-cells.ts';
import { joinConditions, toAttributeConditions } from './lexemes.ts';

/** A circle up to this radius usually holds fewer listings than any other filter matches. */
const MAX_SELECTIVE_RADIUS_KM = 50;

/** Returns a query of the conditions without alternatives, and then one of the others. Omits an empty query. */
function groupByCost(conditions: string[]): string[] {
  const { simple, compound } = Object.groupBy(conditions, (condition) =>
    condition.includes('|') ? 'compound' : 'simple',
  );
  return [simple, compound].filter((group) => group !== undefined).map(joinConditions);
}

/**
 * Lists up to three queries that a listing must all match. GIN tests separate queries in order, and stops at the first
 * that fails. A test's cost grows with the query's lexeme count, so the selective or cheap queries come first.
 */
export function listIndexQueries(trades: string[], circle: Circle | undefined, conditions: string[]): string[] {
  const cells = circle ? listOverlappingCells(circle) : [];
  const [trade, otherTrade] = trades;
  if (circle && trade && !otherTrade) {
    return [...toAttributeConditions({ tradeCell: toTradeCells(trade, cells) }), ...groupByCost(conditions)];
  }

  const cellQueries = toAttributeConditions({ cell: cells });
  const filterQueries = groupByCost([...toAttributeConditions({ trade: trades }), ...conditions]);
  const isCircleSelective = circle && circle.radiusKm <= MAX_SELECTIVE_RADIUS_KM;
  return isCircleSelective ? [...cellQueries, ...filterQueries] : [...filterQueries, ...cellQueries];
}
