import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useThemedStyles } from '../../theme';
import AppPressable from '../base/AppPressable';
import Icon from '../base/Icon';

/** A darker panel inside a header. With `onPress` it is a button. */
const HeaderPanel = ({ icon, children, ...containerProps }) => {
  const styles = useThemedStyles(createStyles);
  const Container = containerProps.onPress ? AppPressable : View;

  return (
    <Container style={styles.panel} {...containerProps}>
      {icon && <Icon name={icon} size={26} color="onHeader" />}
      <View style={styles.content}>{children}</View>
      {containerProps.onPress && (
        <Icon name="chevron-forward" size={18} color="onHeader" />
      )}
    </Container>
  );
};

export default HeaderPanel;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    panel: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      padding: 10,
      borderRadius: radii.tile,
      backgroundColor: colors.headerInset,
    },
    content: { flex: 1 },
  });
