import pg from 'pg';

const { TIMESTAMPTZ } = pg.types.builtins;
const parseDate = pg.types.getTypeParser(TIMESTAMPTZ);

// A page of changes has thousands of timestamps, so UTC text such as
// "2026-07-14 10:20:30.4+00" is rearranged without creating a Date.
function toIsoTimestamp(text) {
  if (!text.endsWith('+00')) {
    return parseDate(text).toISOString();
  }
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/** Query option `types` that reads `timestamptz` as ISO 8601 text in UTC. */
export const isoTimestampTypes = new pg.TypeOverrides();
isoTimestampTypes.setTypeParser(TIMESTAMPTZ, toIsoTimestamp);
