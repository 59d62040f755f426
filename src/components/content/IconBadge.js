import { StyleSheet, View } from 'react-native';

import { radii, sizes, tones, useTheme } from '../../theme';
import Icon from '../base/Icon';

/** A disc in a semantic `tone`, around `icon` or `children`. */
const IconBadge = ({
  icon,
  tone = 'primary',
  size = sizes.dialogBadge,
  style,
  children,
}) => {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: colors[background] },
        style,
      ]}
    >
      {children ?? <Icon name={icon} size={size / 2} color={foreground} />}
    </View>
  );
};

export default IconBadge;

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
