import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useThemedStyles } from '../../theme';
import AppPressable from '../base/AppPressable';
import AppText from '../base/AppText';
import Icon from '../base/Icon';

/**
 * A wrapping radio group of `options` (`{ value, label, icon }`). The selected
 * chip is filled, or tinted if `isSoft`.
 */
const ChoiceChips = ({ label, options, value, onChange, isSoft = false }) => {
  const styles = useThemedStyles(createStyles);
  const selectedStyle = isSoft ? styles.tinted : styles.filled;
  const selectedColor = isSoft ? 'primary' : 'onPrimary';

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        const icon = isSelected ? 'checkmark' : option.icon;
        const color = isSelected ? selectedColor : 'textPrimary';

        return (
          <AppPressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            style={[styles.chip, isSelected && selectedStyle]}
            onPress={() => onChange(option.value)}
          >
            {icon && <Icon name={icon} size={16} color={color} />}
            <AppText variant="label" color={color} numberOfLines={2}>
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
};

export default ChoiceChips;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    chip: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minWidth: sizes.touchTarget,
      maxWidth: '100%',
      minHeight: sizes.filterChip,
      padding: spacing.sm,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      borderRadius: radii.dialog,
      backgroundColor: colors.surface,
    },
    filled: { borderColor: colors.primary, backgroundColor: colors.primary },
    tinted: {
      borderColor: colors.primary,
      backgroundColor: colors.primarySoft,
      boxShadow: `0 0 0 1px ${colors.primary}`,
    },
  });
