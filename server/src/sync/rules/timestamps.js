// Timestamps are ISO 8601 UTC strings of equal length, so they compare as text.

/** Returns whether the optional `timestamp` is strictly after `reference`. */
export function isAfter(timestamp, reference) {
  return Boolean(timestamp) && timestamp > reference;
}

/** Returns the later of the optional `timestamp` and `reference`. */
export function getLatest(timestamp, reference) {
  return isAfter(timestamp, reference) ? timestamp : reference;
}
