import { StyleSheet, View } from 'react-native';
import { radii, useThemedStyles } from '../../theme';

/** A row of a virtualised list whose rows together look like one DividedCard. */
const GroupedRow = ({ isFirst, isLast, style, children }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        style,
      ]}
    >
      {children}
    </View>
  );
};

export default GroupedRow;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: {
      overflow: 'hidden',
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    firstRow: {
      borderTopWidth: 1,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    lastRow: {
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
  });
