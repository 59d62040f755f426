export { tones } from './colors';
export { radii, shadows, sizes, spacing } from './metrics';
export { getMaxFontScale, typography } from './typography';
export { useTheme, useThemedStyles } from './useTheme';
