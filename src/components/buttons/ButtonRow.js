import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/**
 * Buttons side by side, stacked when they do not fit. The last one is the main
 * action and takes most of the free width, unless `isEven`.
 */
const ButtonRow = ({ isEven = false, children }) => (
  <View style={styles.row}>
    {Children.toArray(children).map((button, index, buttons) => (
      <View
        key={button.key}
        style={[
          styles.cell,
          !isEven && index === buttons.length - 1 && styles.mainCell,
        ]}
      >
        {button}
      </View>
    ))}
  </View>
);

export default ButtonRow;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.buttonGap },
  cell: { flexGrow: 1, maxWidth: '100%' },
  mainCell: { flexGrow: 3 },
});
