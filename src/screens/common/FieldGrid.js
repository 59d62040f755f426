import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** Lays labelled values out in two columns; one that is too wide takes a whole row. */
const FieldGrid = ({ children }) => (
  <View style={styles.grid}>
    {Children.toArray(children).map(field => (
      <View key={field.key} style={styles.cell}>
        {field}
      </View>
    ))}
  </View>
);

export default FieldGrid;

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.buttonGap,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.md,
  },
  cell: { minWidth: '50%', maxWidth: '100%', paddingRight: spacing.sm },
});
