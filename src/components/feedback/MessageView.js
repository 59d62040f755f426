import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import CenteredMessage from '../content/CenteredMessage';

/** A CenteredMessage that fills the body, with actions as `children`. */
const MessageView = ({ children, ...messageProps }) => (
  <View style={styles.view}>
    <CenteredMessage {...messageProps} />
    {children}
  </View>
);

export default MessageView;

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
