import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, SplitRow } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { sumBy } from '../../utils/collections';
import { useScaledWindowSize } from '../common/useScaledWindowSize';
import DayBar from './DayBar';

const MIN_WIDTH_FOR_COLUMNS = 350;

/** A bar chart of the bins dispatched on each of `days`, which end today. */
const DispatchChart = ({ days }) => {
  const { t } = useTranslation('home');
  const { formatTonnes } = useFormatters();
  const hasColumns = useScaledWindowSize().width >= MIN_WIDTH_FOR_COLUMNS;
  const maxBinCount = Math.max(1, ...days.map(day => day.binCount));
  const weight = formatTonnes(sumBy(days, day => day.estimatedWeightKg));

  return (
    <Card style={styles.card}>
      <View>
        <SplitRow>
          <AppText role="heading" variant="bodyStrong">
            {t('chart.title')}
          </AppText>
          <AppText variant="bodyStrong">
            {t('common:bin_count', { count: sumBy(days, day => day.binCount) })}
          </AppText>
        </SplitRow>
        <SplitRow>
          <AppText variant="caption" color="textSecondary">
            {t('chart.period')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('common:weight_estimated', { weight })}
          </AppText>
        </SplitRow>
      </View>
      <View style={hasColumns ? styles.columns : styles.rows}>
        {days.map(day => (
          <DayBar
            key={day.date}
            day={day}
            fraction={day.binCount / maxBinCount}
            isToday={day === days.at(-1)}
            isColumn={hasColumns}
          />
        ))}
      </View>
    </Card>
  );
};

export default DispatchChart;

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  rows: { gap: spacing.sm },
});
