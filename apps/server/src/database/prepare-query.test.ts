import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { prepareQuery } from './prepare-query.ts';

const server = await setUpTestServer();

function selectSum({ database }, { value, addend = 0, isNegated }) {
  const sum = sql`(${value}::integer + ${addend}::integer)`;
  return database.selectNoFrom((isNegated ? sql`-${sum}` : sum).as('sum'));
}

it.each([
  [{ value: 2, addend: undefined, isNegated: false }, 2],
  [{ value: 0, addend: undefined, isNegated: false }, 0],
  [{ value: null, addend: undefined, isNegated: false }, null],
  [{ value: 1, addend: 5, isNegated: false }, 6],
  [{ value: 1, addend: undefined, isNegated: true }, -1],
])('runs with %j after it has run with other parameters', async (parameters, expectedSum) => {
  const fetchSum = prepareQuery(selectSum, { literalNames: ['isNegated'] });
  await fetchSum(server.dependencies, { value: 1, addend: undefined, isNegated: false });

  expect(await fetchSum(server.dependencies, parameters)).toEqual([{ sum: expectedSum }]);
});

it('builds the query once for parameters that differ only in their values', async () => {
  const buildQuery = vi.fn(selectSum);
  const fetchSum = prepareQuery(buildQuery);

  await fetchSum(server.dependencies, { value: 1 });
  await fetchSum(server.dependencies, { value: 2 });

  expect(buildQuery).toHaveBeenCalledOnce();
});
