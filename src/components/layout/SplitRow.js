import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** Puts its children at both ends of a row, and wraps them when too wide. */
const SplitRow = ({ style, children }) => (
  <View style={[styles.row, style]}>
    {Children.map(children, child =>
      child ? <View style={styles.cell}>{child}</View> : null,
    )}
  </View>
);

export default SplitRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  cell: { maxWidth: '100%' },
});
