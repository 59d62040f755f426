import { useWindowDimensions } from 'react-native';

/**
 * Returns the window's `width` and `height` divided by the system font scale,
 * so that one breakpoint covers both a small phone and large text.
 */
export const useScaledWindowSize = () => {
  const { width, height, fontScale } = useWindowDimensions();
  return { width: width / fontScale, height: height / fontScale };
};
