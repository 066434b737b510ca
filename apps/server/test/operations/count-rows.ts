/** `columnValues` maps column names to the values that a counted row has. */
export async function countRows({ database }, tableName, columnValues = {}) {
  const { rowCount } = await database
    .selectFrom(tableName)
    .select(database.fn.countAll().as('rowCount'))
    .where((where) => where.and(columnValues))
    .executeTakeFirstOrThrow();
  return Number(rowCount);
}
