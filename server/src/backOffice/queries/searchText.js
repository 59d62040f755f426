const BIN_CODE_MIN_DIGITS = 6;

/** Converts text to upper case without spaces, colons and dashes: `04:a2` is `04A2`. */
export function toSearchKey(text) {
  return text.replace(/[\s:\p{Dash}]/gu, '').toUpperCase();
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
  const digits = /^B?0*(\d+)$/.exec(toSearchKey(text))?.[1];
  return digits ? `B-${digits.padStart(BIN_CODE_MIN_DIGITS, '0')}` : null;
}
