import { resolveLanguage } from './languages';

test('uses the language of a supported device locale in any region', () => {
  expect(resolveLanguage('ro-MD')).toBe('ro');
});

test('falls back to English for an unsupported device locale', () => {
  expect(resolveLanguage('bg-BG')).toBe('en');
});
