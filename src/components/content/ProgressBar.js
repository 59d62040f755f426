import { StyleSheet, View } from 'react-native';

import { radii, sizes, useThemedStyles } from '../../theme';

/** Shows `value` out of `max`. Screen readers read `label`. */
const ProgressBar = ({ label, value, max, isOnHeader = false }) => {
  const styles = useThemedStyles(createStyles);
  const clampedValue = Math.min(value, max);
  const percentage = max > 0 ? (100 * clampedValue) / max : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={clampedValue}
      style={[styles.track, isOnHeader && styles.headerTrack]}
    >
      <View
        style={[
          styles.fill,
          isOnHeader && styles.headerFill,
          { width: `${percentage}%` },
        ]}
      />
    </View>
  );
};

export default ProgressBar;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      overflow: 'hidden',
      borderRadius: radii.pill,
      backgroundColor: colors.progressTrack,
    },
    fill: {
      height: sizes.progressBar,
      borderRadius: radii.pill,
      backgroundColor: colors.progress,
    },
    headerTrack: { backgroundColor: colors.headerDivider },
    headerFill: { backgroundColor: colors.headerProgress },
  });
