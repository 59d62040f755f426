import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../theme';

/** A horizontal rule. */
const Divider = () => {
  const styles = useThemedStyles(createStyles);

  return <View style={styles.divider} />;
};

export default Divider;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    divider: { height: 1, backgroundColor: colors.border },
  });
