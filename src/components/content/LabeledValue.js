import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../base/AppText';

/** A caption above `children`, or above `value` in a text `variant`. */
const LabeledValue = ({
  label,
  value,
  variant = 'bodyStrong',
  color,
  style,
  children,
}) => (
  <View accessible style={[styles.container, style]}>
    <AppText variant="caption" color={color ?? 'textSecondary'}>
      {label}
    </AppText>
    {children ?? (
      <AppText variant={variant} color={color}>
        {value}
      </AppText>
    )}
  </View>
);

export default LabeledValue;

const styles = StyleSheet.create({
  container: { gap: spacing.xxs },
});
