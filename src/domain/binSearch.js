const CODE_DIGIT_COUNT = 6;
const SEPARATORS = /[\s:\u2010-\u2015-]+/g;

/**
 * Interprets a typed bin search. `123` and `B123` can be part of a code or of a
 * tag ID; `B-123` is a code only; `04:a2:b9` is part of a tag ID.
 * @returns {{exactCode: string|null, codeFragment: string|null, tagFragment: string|null}|null}
 *   Null if the text holds nothing to search for.
 */
export const parseBinSearch = searchText => {
  const text = searchText.trim().toUpperCase().replace(SEPARATORS, '-');
  const compactText = text.replaceAll('-', '');
  if (compactText === '' || text === 'B-') {
    return null;
  }
  const digits = /^B?(\d+)$/.exec(compactText)?.[1] ?? null;
  return {
    exactCode:
      digits &&
      `B-${digits.replace(/^0+/, '').padStart(CODE_DIGIT_COUNT, '0')}`,
    codeFragment: digits,
    tagFragment: text.startsWith('B-') ? null : compactText,
  };
};
