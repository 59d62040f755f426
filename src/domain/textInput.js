import { RuleError } from './RuleError';

// The server refuses NUL and unpaired surrogates. A text field leaves an
// unpaired surrogate when its maxLength cuts through an emoji.
const isStorableCharacter = character => {
  const codePoint = character.codePointAt(0);
  return codePoint !== 0 && (codePoint < 0xd800 || codePoint > 0xdfff);
};

/** Trims typed text and removes the characters that cannot be stored. */
export const normalizeText = text =>
  Array.from(text).filter(isStorableCharacter).join('').trim();

/** Like `normalizeText`, and collapses each run of whitespace to one space. */
export const normalizeLine = text => normalizeText(text).replace(/\s+/g, ' ');

/**
 * Throws a `too_long` RuleError for the first value above its `maxLength`.
 * @param {Record<string, string>} values
 * @param {Record<string, {maxLength: number}>} fieldLimits
 */
export const assertMaxLengths = (values, fieldLimits) => {
  for (const [field, value] of Object.entries(values)) {
    const { maxLength } = fieldLimits[field];
    if (value.length > maxLength) {
      throw new RuleError(
        'too_long',
        `${field}.length must be at most ${maxLength}, received ${value.length}`,
      );
    }
  }
};

/** Returns the entries of `values` that differ from those of `record`. */
export const getChangedValues = (record, values) =>
  Object.fromEntries(
    Object.entries(values).filter(([field, value]) => record[field] !== value),
  );
