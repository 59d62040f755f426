import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../base/AppText';

/** A centred `graphic` above a `title` and an optional `message`. */
const CenteredMessage = ({ graphic, title, message }) => (
  <View style={styles.container}>
    <View style={styles.graphic}>{graphic}</View>
    <AppText role="heading" variant="title" align="center">
      {title}
    </AppText>
    {message ? (
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    ) : null}
  </View>
);

export default CenteredMessage;

const styles = StyleSheet.create({
  container: { gap: 6, paddingBottom: spacing.xs },
  graphic: { alignItems: 'center', paddingBottom: 10 },
});
