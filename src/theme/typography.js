// Each weight is its own font family, so no style sets `fontWeight`.
export const typography = {
  count: {
    fontFamily: 'PlusJakartaSans-ExtraBold',
    fontSize: 160,
    lineHeight: 160,
    letterSpacing: -3,
  },
  display: {
    fontFamily: 'PlusJakartaSans-ExtraBold',
    fontSize: 40,
    lineHeight: 46,
    letterSpacing: -1,
  },
  statValue: {
    fontFamily: 'PlusJakartaSans-ExtraBold',
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.4,
  },
  title: {
    fontFamily: 'PlusJakartaSans-ExtraBold',
    fontSize: 23,
    lineHeight: 30,
    letterSpacing: 0,
  },
  heading: {
    fontFamily: 'PlusJakartaSans-ExtraBold',
    fontSize: 19,
    lineHeight: 26,
    letterSpacing: 0,
  },
  button: {
    fontFamily: 'PlusJakartaSans-Bold',
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: 0.1,
  },
  rowTitle: {
    fontFamily: 'PlusJakartaSans-Bold',
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: 0,
  },
  bodyStrong: {
    fontFamily: 'PlusJakartaSans-Bold',
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: 0,
  },
  body: {
    fontFamily: 'PlusJakartaSans-Medium',
    fontSize: 16,
    lineHeight: 23,
    letterSpacing: 0.1,
  },
  label: {
    fontFamily: 'PlusJakartaSans-Bold',
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: 0.1,
  },
  bodySecondary: {
    fontFamily: 'PlusJakartaSans-Medium',
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: 0.1,
  },
  chip: {
    fontFamily: 'PlusJakartaSans-Bold',
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.1,
  },
  caption: {
    fontFamily: 'PlusJakartaSans-SemiBold',
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: 0.2,
  },
  tagId: {
    fontFamily: 'JetBrainsMono-Bold',
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: 0.4,
  },
  tagIdSmall: {
    fontFamily: 'JetBrainsMono-Medium',
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: 0,
  },
};

const DEFAULT_MAX_FONT_SCALE = 2;

// Large type and unbreakable tag IDs would exceed a narrow screen at 200%.
const MAX_FONT_SCALES = {
  count: 1,
  display: 1.3,
  statValue: 1.5,
  title: 1.6,
  heading: 1.8,
  tagId: 1.3,
  tagIdSmall: 1.6,
};

/** Returns the largest system font scale that a typography `variant` follows. */
export const getMaxFontScale = variant =>
  MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE;
