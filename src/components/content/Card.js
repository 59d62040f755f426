import { StyleSheet, View } from 'react-native';

import { radii, shadows, spacing, useThemedStyles } from '../../theme';
import AppPressable from '../base/AppPressable';

/** A padded surface. With `onPress` it is a button. */
const Card = ({ hasError = false, style, ...containerProps }) => {
  const styles = useThemedStyles(createStyles);
  const Container = containerProps.onPress ? AppPressable : View;

  return (
    <Container
      style={[styles.card, hasError && styles.error, style]}
      {...containerProps}
    />
  );
};

export default Card;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: {
      gap: spacing.cardGap,
      padding: spacing.cardPadding,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    error: { borderColor: colors.danger },
  });
