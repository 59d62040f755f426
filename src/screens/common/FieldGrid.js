import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** Lays labelled values out in two columns; one that is too wide takes a whole row. */
const FieldGrid = ({ children }) => (
  <View style={styles.container}>
    <View style={styles.grid}>
      {Children.toArray(children).map(field => (
        <View key={field.key} style={styles.cell}>
          {field}
        </View>
      ))}
    </View>
  </View>
);

export default FieldGrid;

const styles = StyleSheet.create({
  // Yoga wraps by a percentage of the grid's parent, so the padding belongs there.
  container: {
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.md,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.buttonGap },
  cell: { minWidth: '50%', maxWidth: '100%', paddingRight: spacing.sm },
});
