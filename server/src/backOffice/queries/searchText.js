import { formatBinCode } from '../../sync/rules/index.js';
import { parseBinNumber } from '../public/scripts/codeText.js';

/** Normalizes search text with the SQL function that normalizes the stored values. */
export async function querySearchKey(client, text) {
  const { rows } = await client.query('SELECT to_search_key($1) AS key', [
    text,
  ]);
  return rows[0].key;
}

// Blank text gives a null pattern, which matches no row.
function toLikePattern(text, prefix) {
  return text ? `${prefix}${text.replace(/[\\%_]/g, '\\$&')}%` : null;
}

/** Returns the LIKE pattern of values that contain `text` literally. */
export function toContainsPattern(text) {
  return toLikePattern(text, '%');
}

/** Returns the LIKE pattern of values that start with `text` literally. */
export function toPrefixPattern(text) {
  return toLikePattern(text, '');
}

/** Returns `B-000123` for `123`, `b-123` or `B000123`, and null for other text. */
export function parseBinCode(text) {
  const binNumber = parseBinNumber(text);
  return binNumber ? formatBinCode(binNumber) : null;
}
