import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import {
  getMaxFontScale,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
  useThemedStyles,
} from '../../theme';
import Icon from '../base/Icon';

/** The bordered TextInput inside TextField and SearchField. */
const InputBox = ({
  icon,
  accessory,
  isInvalid,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  const variant =
    inputProps.value && !inputProps.multiline ? 'bodyStrong' : 'body';
  // A `lineHeight` moves single-line text off centre on iOS.
  const { lineHeight, ...fontStyle } = typography[variant];

  const handleFocus = event => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View
      style={[
        styles.box,
        style,
        (isFocused || isInvalid) && styles.highlighted,
        isInvalid && styles.invalid,
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color="textSecondary" />
        </View>
      )}
      <TextInput
        aria-invalid={isInvalid}
        maxFontSizeMultiplier={getMaxFontScale(variant)}
        placeholderTextColor={colors.textPlaceholder}
        cursorColor={colors.primary}
        style={[
          styles.input,
          fontStyle,
          icon && styles.inputWithIcon,
          inputProps.multiline && [styles.multiline, { lineHeight }],
        ]}
        onFocus={handleFocus}
        onBlur={handleBlur}
        {...inputProps}
      />
      {accessory}
    </View>
  );
};

export default InputBox;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.input,
      padding: 1,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      borderRadius: radii.input,
      backgroundColor: colors.surface,
    },
    highlighted: { padding: 0, borderWidth: 2, borderColor: colors.primary },
    invalid: { borderColor: colors.danger },
    icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
    input: {
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      padding: spacing.md,
      color: colors.textPrimary,
      // The box draws the focus ring.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    inputWithIcon: { paddingLeft: 42 },
    multiline: { minHeight: 104, textAlignVertical: 'top' },
  });
