import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, useThemedStyles } from '../../theme';
import GradientFill from '../base/GradientFill';

/** The rounded gradient behind a header. It extends under the status bar. */
const HeaderSurface = ({ children }) => {
  const styles = useThemedStyles(createStyles);
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.surface, { paddingTop: top }]}>
      <GradientFill
        startColor="headerStart"
        endColor="headerEnd"
        style={{ top }}
      />
      {children}
    </View>
  );
};

export default HeaderSurface;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    surface: {
      zIndex: 1,
      overflow: 'hidden',
      borderBottomLeftRadius: radii.header,
      borderBottomRightRadius: radii.header,
      backgroundColor: colors.headerStart,
      boxShadow: shadows.header,
    },
  });
