import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { useAnnouncement } from '../base/useAnnouncement';
import CenteredMessage from '../content/CenteredMessage';
import IconBadge from '../content/IconBadge';

/** Dialog content: `icon` or `graphic`, `title`, `message`, then `children`. */
const IconDialog = ({
  icon,
  tone = 'warning',
  graphic,
  title,
  message,
  children,
}) => {
  useAnnouncement(title);

  return (
    <View style={styles.dialog}>
      <CenteredMessage
        graphic={graphic ?? <IconBadge icon={icon} tone={tone} />}
        title={title}
        message={message}
      />
      {children}
    </View>
  );
};

export default IconDialog;

const styles = StyleSheet.create({
  dialog: { gap: spacing.buttonGap, paddingTop: spacing.xs },
});
