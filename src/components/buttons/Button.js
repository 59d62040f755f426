import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';
import AppPressable from '../base/AppPressable';
import AppText from '../base/AppText';
import Icon from '../base/Icon';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  soft: { foreground: 'primary', background: 'primarySoft' },
  scan: { foreground: 'onScan', background: 'scan' },
  scanSoft: { foreground: 'onScanSoft', background: 'scanSoft' },
  outline: {
    foreground: 'primary',
    background: 'surface',
    border: 'borderStrong',
  },
  danger: { foreground: 'danger', background: 'surface', border: 'danger' },
  dangerFill: { foreground: 'onDangerFill', background: 'dangerFill' },
};
const DISABLED_VARIANT = {
  foreground: 'textPlaceholder',
  background: 'surfaceMuted',
  border: 'border',
};

/** A labelled button. It ignores presses while `isDisabled` or `isBusy`. */
const Button = ({
  label,
  variant = 'primary',
  icon = variant === 'scan' ? 'radio-outline' : null,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
  ...pressableProps
}) => {
  const { colors } = useTheme();
  const {
    foreground,
    background,
    border = background,
  } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];

  return (
    <AppPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && (
        <Icon name={icon} size={isCompact ? 20 : 22} color={foreground} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'button'}
        color={foreground}
        align="center"
      >
        {label}
      </AppText>
    </AppPressable>
  );
};

export default Button;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.primaryAction,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.iconButton,
  },
});
