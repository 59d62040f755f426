import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tones, useTheme } from '../../theme';
import AppText from '../base/AppText';
import Icon from '../base/Icon';

/** A status as an icon and a word. `isPlain` omits the pill behind them. */
const StatusChip = ({ icon, label, tone, isPlain = false }) => {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View
      style={[
        styles.chip,
        !isPlain && [styles.pill, { backgroundColor: colors[background] }],
      ]}
    >
      <Icon name={icon} size={16} color={foreground} />
      <AppText variant="chip" color={foreground}>
        {label}
      </AppText>
    </View>
  );
};

export default StatusChip;

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  pill: {
    minHeight: sizes.statusChip,
    paddingLeft: spacing.sm,
    paddingRight: 10,
    borderRadius: radii.pill,
  },
});
