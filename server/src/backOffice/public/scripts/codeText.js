// Imported by both the browser and the server.

/** Converts a typed tag ID or bin code to upper case without separators: `04:a2` is `04A2`. */
export function normalizeCode(text) {
  return text.replace(/[\s:\p{Dash}]/gu, '').toUpperCase();
}

/** Returns the digits `123` for `123`, `b-123` or `B000123`, and undefined for other text. */
export function parseBinNumber(text) {
  return /^B?0*(\d+)$/.exec(normalizeCode(text))?.[1];
}
