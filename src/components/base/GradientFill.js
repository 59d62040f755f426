import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme';

/** Fills its parent with a gradient between two theme colours. */
const GradientFill = ({ startColor, endColor, isDiagonal, style }) => {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient
            id={gradientId}
            x2={isDiagonal ? '100%' : '0%'}
            y2="100%"
          >
            <Stop offset="0" stopColor={colors[startColor]} />
            <Stop offset="1" stopColor={colors[endColor]} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

export default GradientFill;

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
});
