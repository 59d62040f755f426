import { StyleSheet, Text } from 'react-native';

import { getMaxFontScale, typography, useTheme } from '../../theme';

/** Text in a `variant` of the type scale and a theme `color`, given by name. */
const AppText = ({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}) => {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
};

export default AppText;

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
