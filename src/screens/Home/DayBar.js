import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, SplitRow } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { useLoadText } from '../common/useLoadText';

const MAX_COLUMN_HEIGHT = 76;
const MIN_BAR_LENGTH = 3;

/** One day of the dispatch chart, as a column or as a row. `fraction` is 1 for the busiest day. */
const DayBar = ({ day, fraction, isToday, isColumn }) => {
  const { t } = useTranslation();
  const { formatNumber, formatTonnes, formatWeekday } = useFormatters();
  const { colors } = useTheme();
  const loadText = useLoadText()(day);
  const dayName = isToday ? t('today') : formatWeekday(day.date);
  const backgroundColor = isToday ? colors.chartBarToday : colors.chartBar;
  const accessibilityProps = {
    accessible: true,
    role: 'img',
    'aria-label': `${dayName}: ${loadText}`,
  };

  if (isColumn) {
    return (
      <View {...accessibilityProps} style={styles.column}>
        <AppText variant="chip">{formatNumber(day.binCount)}</AppText>
        <View
          style={[
            styles.columnBar,
            { backgroundColor, height: fraction * MAX_COLUMN_HEIGHT },
          ]}
        />
        <AppText variant="chip">{dayName}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatTonnes(day.estimatedWeightKg)}
        </AppText>
      </View>
    );
  }
  return (
    <View {...accessibilityProps}>
      <SplitRow>
        <AppText variant="chip">{dayName}</AppText>
        <AppText variant="caption" color="textSecondary">
          {loadText}
        </AppText>
      </SplitRow>
      <View
        style={[
          styles.rowBar,
          { backgroundColor, width: `${fraction * 100}%` },
        ]}
      />
    </View>
  );
};

export default DayBar;

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  columnBar: {
    width: 32,
    minHeight: MIN_BAR_LENGTH,
    marginVertical: spacing.xxs,
    borderRadius: 2,
    borderTopLeftRadius: 8,
    borderTopRightRadius: 8,
  },
  rowBar: {
    height: sizes.progressBar,
    minWidth: MIN_BAR_LENGTH,
    marginTop: spacing.xxs,
    borderRadius: radii.pill,
  },
});
