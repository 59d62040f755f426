/** Replaces U+0000 and unpaired surrogates, which PostgreSQL refuses, with U+FFFD. */
export function toStorableText(text) {
  return text.toWellFormed().replaceAll('\u0000', '\uFFFD');
}

/** Returns whether PostgreSQL can store `text` unchanged. */
export function isStorableText(text) {
  return toStorableText(text) === text;
}
