import { getRevealOffset } from './getRevealOffset';

const VIEWPORT = { offset: 100, height: 300 };

test('keeps the offset when the field is visible', () => {
  expect(getRevealOffset({ top: 200, height: 80 }, VIEWPORT)).toBe(100);
});

test('scrolls down to the bottom of a field below the viewport', () => {
  expect(getRevealOffset({ top: 500, height: 80 }, VIEWPORT)).toBe(292);
});

test('scrolls up to the top of a field above the viewport', () => {
  expect(getRevealOffset({ top: 50, height: 80 }, VIEWPORT)).toBe(38);
});

test('shows the top of a field that is taller than the viewport', () => {
  expect(getRevealOffset({ top: 500, height: 400 }, VIEWPORT)).toBe(488);
});
