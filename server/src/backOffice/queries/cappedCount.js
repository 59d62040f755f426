export const COUNT_CAP = 99;

/** Counts the rows of `sql`, stopping at one more than `COUNT_CAP`. */
export async function queryCappedCount(client, sql, values) {
  const { rows } = await client.query(
    `SELECT count(*)::integer FROM (SELECT FROM (${sql}) AS list LIMIT ${COUNT_CAP + 1}) AS capped`,
    values,
  );
  return rows[0].count;
}
