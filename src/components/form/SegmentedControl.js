import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useThemedStyles } from '../../theme';
import AppPressable from '../base/AppPressable';
import AppText from '../base/AppText';

// A label such as "Accepted/Rejected" has no space at which to wrap.
const MAX_LABEL_FONT_SCALE = 1.7;

/** In-screen tabs for `options` (`{ value, label }`). */
const SegmentedControl = ({ options, value, onChange }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;

        return (
          <AppPressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            style={[
              styles.segment,
              options.length === 2 && styles.half,
              isSelected && styles.selected,
            ]}
            onPress={() => onChange(option.value)}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onPrimary' : 'textPrimary'}
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
};

export default SegmentedControl;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 3,
      borderRadius: radii.button,
      backgroundColor: colors.progressTrack,
    },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      maxWidth: '100%',
      minHeight: sizes.segment,
      padding: spacing.xs,
      borderRadius: radii.row,
    },
    half: { minWidth: '48%' },
    selected: { backgroundColor: colors.primary },
  });
