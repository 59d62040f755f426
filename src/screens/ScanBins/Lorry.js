import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { MAX_BINS_PER_BATCH } from '../../domain/submission';
import { useTheme } from '../../theme';

const WIDTH = 340;
const HEIGHT = 106;
const STACK_HEIGHT = 4;
const WHEEL_POSITIONS = [40, 69, 98, 228, 302];

// The trailer fills in stacks, from the cab backwards.
const SLOTS = Array.from({ length: MAX_BINS_PER_BATCH }, (_, index) => ({
  x: 248 - Math.floor(index / STACK_HEIGHT) * 17,
  y: 55 - (index % STACK_HEIGHT) * 16,
}));

const getBoxesPath = slots =>
  slots.map(({ x, y }) => `M${x} ${y}h12v11h-12z`).join('');
const getLidsPath = slots =>
  slots.map(({ x, y }) => `M${x + 0.5} ${y + 0.5}h11`).join('');

const Vehicle = memo(() => {
  const { colors } = useTheme();

  return (
    <G>
      <Rect
        y={100}
        width={WIDTH}
        height={4}
        rx={2}
        fill={colors.progressTrack}
      />
      <Rect
        x={6}
        y={70}
        width={260}
        height={7}
        rx={2}
        fill={colors.lorryChassis}
      />
      <Rect
        x={18}
        y={77}
        width={104}
        height={6}
        rx={2}
        fill={colors.lorryChassis}
      />
      <Rect
        x={204}
        y={78}
        width={80}
        height={7}
        rx={2}
        fill={colors.lorryChassis}
      />
      <Path
        d="M134 77v10h58V77"
        fill="none"
        stroke={colors.lorryChassis}
        strokeWidth={2.5}
      />
      <Path d="M271 24V10q22 0 36 14z" fill={colors.lorryLoad} />
      <Path
        d="M270 28q0-5 5-5h37q8 0 11 8l8 23q1 3 1 7v24q0 4-4 4h-58z"
        fill={colors.lorryCab}
      />
      <Path
        d="M292 31h19q4 0 5 4l6 18h-22q-8-1-8-8z"
        fill={colors.primarySoft}
      />
      <Rect x={270} y={62} width={62} height={4} fill={colors.headerProgress} />
      <Rect
        x={326}
        y={71}
        width={7}
        height={7}
        rx={2}
        fill={colors.lorryLamp}
      />
      {WHEEL_POSITIONS.map(x => (
        <G key={x}>
          <Circle
            cx={x}
            cy={88}
            r={13.75}
            fill={colors.lorryChassis}
            stroke={colors.surface}
            strokeWidth={1.5}
          />
          <Circle
            cx={x}
            cy={88}
            r={4}
            fill="none"
            stroke={colors.progressTrack}
            strokeWidth={4}
          />
        </G>
      ))}
    </G>
  );
});

/** A lorry with `binCount` of its slots filled and the last one highlighted. */
const Lorry = ({ binCount }) => {
  const { colors } = useTheme();
  const loadedSlots = SLOTS.slice(0, binCount);

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G strokeLinejoin="round" strokeLinecap="round">
          <Path
            d={getBoxesPath(SLOTS.slice(binCount))}
            fill="none"
            stroke={colors.borderStrong}
            strokeOpacity={0.6}
          />
          <Path
            d={getBoxesPath(loadedSlots)}
            fill={colors.lorryLoad}
            stroke={colors.lorryLoad}
            strokeWidth={3}
          />
          <Path
            d={getLidsPath(loadedSlots)}
            stroke={colors.lorryCab}
            strokeWidth={4}
          />
          <Path
            d={getBoxesPath(loadedSlots.slice(-1))}
            fill={colors.scan}
            stroke={colors.scan}
            strokeWidth={3}
          />
          <Vehicle />
        </G>
      </Svg>
    </View>
  );
};

export default Lorry;

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    aspectRatio: WIDTH / HEIGHT,
  },
});
