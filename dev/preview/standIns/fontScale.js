import { Dimensions } from 'react-native';

/**
 * Returns a function that sets the `fontScale` of `useWindowDimensions`, which
 * is always 1 in a browser. Call this before the app adds its own listeners.
 */
export const createFontScaleSetter = () => {
  let currentFontScale = 1;
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = currentFontScale;
  });
  return fontScale => {
    currentFontScale = fontScale;
    window.visualViewport.dispatchEvent(new Event('resize'));
  };
};
