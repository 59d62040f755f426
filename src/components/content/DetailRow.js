import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import AppPressable from '../base/AppPressable';
import AppText from '../base/AppText';
import Icon from '../base/Icon';
import SplitRow from '../layout/SplitRow';

/**
 * A row of a DividedCard: `label`, then `value` or `children`. `isMultiline`
 * puts free text below the label. With `onPress` the row is a button.
 */
const DetailRow = ({
  label,
  value,
  isMultiline = false,
  onPress,
  children,
}) => {
  const Container = onPress ? AppPressable : View;

  return (
    <Container accessible style={styles.row} onPress={onPress}>
      <SplitRow style={[styles.content, isMultiline && styles.stacked]}>
        <AppText variant="bodySecondary" color="textSecondary">
          {label}
        </AppText>
        {children ?? (
          <AppText variant={isMultiline ? 'body' : 'bodyStrong'}>
            {value}
          </AppText>
        )}
      </SplitRow>
      {onPress && (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      )}
    </Container>
  );
};

export default DetailRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.input,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.md,
  },
  content: { flex: 1 },
  stacked: {
    flexDirection: 'column',
    flexWrap: 'nowrap',
    alignItems: 'stretch',
  },
});
