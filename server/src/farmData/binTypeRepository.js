import { queryRecords } from '../database/recordMapping.js';

/** Lists every bin type, active or not, in a stable order. */
export function listBinTypes(client) {
  return queryRecords(
    client,
    'SELECT id, name, capacity_kg, active FROM bin_types ORDER BY name',
  );
}
