import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../base/AppText';
import Icon from '../base/Icon';

/** A line of secondary guidance beside an icon. */
const HintLine = ({ icon = 'information-circle-outline', message }) => (
  <View style={styles.line}>
    <Icon name={icon} size={20} color="textSecondary" />
    <AppText variant="bodySecondary" color="textSecondary">
      {message}
    </AppText>
  </View>
);

export default HintLine;

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.xs,
  },
});
