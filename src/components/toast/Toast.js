import { StyleSheet, View } from 'react-native';

import { radii, shadows, sizes, spacing, tones, useTheme } from '../../theme';
import AppText from '../base/AppText';
import Icon from '../base/Icon';
import Button from '../buttons/Button';
import { TONE_ICONS } from '../status/statusAppearance';
import { useToast } from './useToast';

/** A toast, in the inverted colours of its `tone`. Its action hides it. */
const Toast = ({ message, tone, actionLabel, onAction }) => {
  const { colors } = useTheme();
  const { hideToast } = useToast();
  const { foreground: fillColor, background: textColor } = tones[tone];

  const handleAction = () => {
    hideToast();
    return onAction();
  };

  return (
    <View style={[styles.toast, { backgroundColor: colors[fillColor] }]}>
      <Icon name={TONE_ICONS[tone]} color={textColor} />
      <AppText
        role="alert"
        variant="label"
        color={textColor}
        style={styles.message}
      >
        {message}
      </AppText>
      {onAction && (
        <Button
          isCompact
          variant="soft"
          label={actionLabel}
          onPress={handleAction}
        />
      )}
    </View>
  );
};

export default Toast;

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minHeight: sizes.primaryAction,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    boxShadow: shadows.dialog,
  },
  message: { flexGrow: 1, flexBasis: '50%' },
});
