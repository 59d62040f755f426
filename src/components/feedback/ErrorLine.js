import { StyleSheet, View } from 'react-native';

import AppText from '../base/AppText';
import Icon from '../base/Icon';
import { useAnnouncement } from '../base/useAnnouncement';

/** An inline error `message`, announced to screen readers. */
const ErrorLine = ({ message }) => {
  useAnnouncement(message);

  return (
    <View style={styles.line}>
      <Icon name="alert-circle" size={18} color="danger" />
      <AppText role="alert" variant="label" color="danger">
        {message}
      </AppText>
    </View>
  );
};

export default ErrorLine;

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
