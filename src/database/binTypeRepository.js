import { binTypesTable } from './tables';

/** Replaces the cached bin types. */
export const replaceBinTypes = async (connection, binTypes) => {
  await connection.execute('DELETE FROM bin_types');
  await binTypesTable.upsert(connection, binTypes);
};

/** Lists the active bin types with their `binCount`, most used first. */
export const listActiveBinTypes = async connection => {
  const rows = await connection.execute(
    `SELECT ${binTypesTable.columns}, coalesce(counts.bin_count, 0) AS binCount
     FROM bin_types
     LEFT JOIN (
       SELECT bin_type_id, count(*) AS bin_count FROM bins
       WHERE deleted = 0 GROUP BY bin_type_id
     ) AS counts ON counts.bin_type_id = bin_types.id
     WHERE bin_types.active
     ORDER BY binCount DESC, bin_types.name`,
  );
  return rows.map(binTypesTable.parseRow);
};
