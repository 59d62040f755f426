import { StyleSheet, View } from 'react-native';

import { radii, spacing, useThemedStyles } from '../../theme';

/** The rounded surface and handle of a bottom sheet. */
const SheetSurface = ({ style, children, ...viewProps }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.sheet, style]} {...viewProps}>
      <View style={styles.handle} />
      {children}
    </View>
  );
};

export default SheetSurface;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    sheet: {
      overflow: 'hidden',
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    handle: {
      alignSelf: 'center',
      width: 44,
      height: 5,
      marginTop: spacing.md,
      borderRadius: radii.pill,
      backgroundColor: colors.borderStrong,
    },
  });
