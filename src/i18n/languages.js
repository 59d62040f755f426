export const DEFAULT_LANGUAGE = 'en';

export const LANGUAGES = [
  { code: 'en', name: 'English' },
  { code: 'ro', name: 'Română' },
  { code: 'pl', name: 'Polski' },
];

/**
 * Returns the language code of `localeTag` if supported, else the default.
 *
 * @param {string} localeTag A BCP 47 tag, such as `ro-MD`.
 */
export const resolveLanguage = localeTag => {
  const [languageCode] = localeTag.split('-');
  return LANGUAGES.some(({ code }) => code === languageCode)
    ? languageCode
    : DEFAULT_LANGUAGE;
};
