import { getPinnedBars } from './getPinnedBars';

const SMALL_PHONE_LAYOUT = {
  screenHeight: 568,
  visibleHeight: 568,
  headerHeight: 160,
  footerHeight: 82,
  hasHeaderInput: false,
};

test.each([
  ['pins both bars when the body has room', {}, true, true],
  [
    'unpins a header that large text makes tall',
    { headerHeight: 280 },
    false,
    true,
  ],
  [
    'unpins the header when the keyboard opens',
    { visibleHeight: 310 },
    false,
    true,
  ],
  [
    'unpins a tall footer too when the keyboard opens',
    { visibleHeight: 310, footerHeight: 150 },
    false,
    false,
  ],
  [
    'unpins the footer instead of a header with an input',
    { visibleHeight: 310, hasHeaderInput: true },
    true,
    false,
  ],
])('%s', (_, overrides, isHeaderPinned, isFooterPinned) => {
  const pinnedBars = getPinnedBars({ ...SMALL_PHONE_LAYOUT, ...overrides });

  expect(pinnedBars).toEqual({ isHeaderPinned, isFooterPinned });
});
