import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, useTheme } from '../../theme';
import AppPressable from '../base/AppPressable';
import AppText from '../base/AppText';
import Icon from '../base/Icon';
import { useAnnouncement } from '../base/useAnnouncement';
import { TONE_ICONS } from '../status/statusAppearance';

/**
 * A notice in a semantic `tone`. With `onPress` it is a button. `isAlert`
 * announces it to screen readers, and `isCompact` fits it inside a card.
 */
const Banner = ({
  tone,
  icon = TONE_ICONS[tone],
  title,
  message,
  isAlert = false,
  isCompact = false,
  onPress,
  children,
}) => {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const Container = onPress ? AppPressable : View;
  useAnnouncement(isAlert && [title, message].filter(Boolean).join('. '));

  return (
    <Container
      style={[
        styles.banner,
        isCompact && styles.compact,
        {
          borderColor: colors[foreground],
          backgroundColor: colors[background],
        },
      ]}
      onPress={onPress}
    >
      <Icon name={icon} size={isCompact ? 18 : 24} color={foreground} />
      <View style={styles.content}>
        <AppText
          role={isAlert ? 'alert' : undefined}
          variant={isCompact ? 'chip' : 'rowTitle'}
          color={foreground}
        >
          {title}
        </AppText>
        {message ? <AppText variant="bodySecondary">{message}</AppText> : null}
        {children}
      </View>
      {onPress && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={20} color={foreground} />
        </View>
      )}
    </Container>
  );
};

export default Banner;

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.cardPadding,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  compact: {
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 0,
    borderRadius: radii.tile,
  },
  content: { flex: 1, justifyContent: 'center', gap: spacing.xs },
  chevron: { alignSelf: 'center' },
});
