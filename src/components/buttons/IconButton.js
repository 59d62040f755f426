import { StyleSheet } from 'react-native';

import { radii, sizes, useTheme } from '../../theme';
import AppPressable from '../base/AppPressable';
import Icon from '../base/Icon';

const VARIANTS = {
  header: { foreground: 'onHeader', background: 'headerControl' },
  muted: { foreground: 'textPrimary', background: 'surfaceMuted' },
  plain: { foreground: 'textSecondary', background: 'surface' },
};

/** A square button that shows `icon`. Screen readers read `label`. */
const IconButton = ({ icon, label, variant = 'header', onPress }) => {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];

  return (
    <AppPressable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={24} color={foreground} />
    </AppPressable>
  );
};

export default IconButton;

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.iconButton,
    height: sizes.iconButton,
    borderRadius: radii.iconButton,
  },
});
