import i18n, { LANGUAGES } from './index';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const listEntries = (node, prefix = '') =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );

const getMessages = language =>
  Object.fromEntries(listEntries(i18n.getDataByLanguage(language)));

// A plural form may spell out its number, so `count` is optional.
const listVariables = message =>
  [...new Set(message.match(/(?<={{)\w+/g))]
    .filter(variable => variable !== 'count')
    .sort();

const expandPluralKey = (key, language) =>
  new Intl.PluralRules(language)
    .resolvedOptions()
    .pluralCategories.map(category =>
      key.replace(PLURAL_SUFFIX, `_${category}`),
    );

const englishMessages = getMessages('en');

describe.each(LANGUAGES)('$name', ({ code }) => {
  const messages = getMessages(code);

  test('has every key, in each of its plural forms', () => {
    const expectedKeys = new Set(
      Object.keys(englishMessages).flatMap(key => expandPluralKey(key, code)),
    );

    expect(Object.keys(messages).sort()).toEqual([...expectedKeys].sort());
  });

  test('interpolates the same variables as English', () => {
    const mismatchedKeys = Object.keys(messages).filter(key => {
      const englishKey = key.replace(PLURAL_SUFFIX, '_other');
      const expected = listVariables(englishMessages[englishKey] ?? '');
      return listVariables(messages[key]).join() !== expected.join();
    });

    expect(mismatchedKeys).toEqual([]);
  });
});

test.each([
  ['en', 1, '1 bin'],
  ['en', 10000, '10,000 bins'],
  ['ro', 19, '19 lăzi'],
  ['ro', 20, '20 de lăzi'],
  ['pl', 22, '22 skrzynie'],
  ['pl', 25, '25 skrzyń'],
])('in %s, a bin count of %i reads %p', (lng, count, expected) => {
  expect(i18n.t('bin_count', { lng, count })).toBe(expected);
});
