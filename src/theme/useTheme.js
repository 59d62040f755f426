import { useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors } from './colors';

const LIGHT_THEME = { isDark: false, colors: lightColors };
const DARK_THEME = { isDark: true, colors: darkColors };

/** Returns `{ isDark, colors }` for the phone's colour scheme. */
export const useTheme = () =>
  useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;

/**
 * Returns the style sheet that `createStyles` builds for the current theme.
 *
 * @param {(theme: object) => object} createStyles A module-level function.
 */
export const useThemedStyles = createStyles => {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
};
