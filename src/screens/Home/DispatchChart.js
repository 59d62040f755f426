import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Card, SplitRow } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing, useThemedStyles } from '../../theme';
import { sumBy } from '../../utils/collections';

const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 3;

const DayColumn = ({ day, maxBinCount, isToday }) => {
  const { t } = useTranslation();
  const { formatNumber, formatTonnes, formatWeekday } = useFormatters();
  const styles = useThemedStyles(createStyles);
  const dayName = isToday ? t('today') : formatWeekday(day.date);
  const weight = formatTonnes(day.estimatedWeightKg);
  const height = Math.max(
    MIN_BAR_HEIGHT,
    (day.binCount / maxBinCount) * MAX_BAR_HEIGHT,
  );
  const description = [
    dayName,
    t('bin_count', { count: day.binCount }),
    t('weight_estimated', { weight }),
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={description.join(', ')}
      style={styles.column}
    >
      <AppText variant="chip">{formatNumber(day.binCount)}</AppText>
      <View style={[styles.bar, isToday && styles.todayBar, { height }]} />
      <AppText variant="chip">{dayName}</AppText>
      <AppText variant="caption" color="textSecondary">
        {weight}
      </AppText>
    </View>
  );
};

/** A bar chart of the bins dispatched on each of `days`, which end today. */
const DispatchChart = ({ days }) => {
  const { t } = useTranslation('home');
  const { formatTonnes } = useFormatters();
  const styles = useThemedStyles(createStyles);
  const scrollViewRef = useRef(null);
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
      <ScrollView
        ref={scrollViewRef}
        horizontal
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.columns}
        onContentSizeChange={() =>
          scrollViewRef.current.scrollToEnd({ animated: false })
        }
      >
        {days.map(day => (
          <DayColumn
            key={day.date}
            day={day}
            maxBinCount={maxBinCount}
            isToday={day === days.at(-1)}
          />
        ))}
      </ScrollView>
    </Card>
  );
};

export default DispatchChart;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: { gap: spacing.sm, paddingVertical: spacing.md },
    columns: {
      flexGrow: 1,
      alignItems: 'flex-end',
      justifyContent: 'space-between',
      gap: spacing.xs,
    },
    column: { alignItems: 'center' },
    bar: {
      width: 32,
      marginVertical: spacing.xxs,
      borderTopLeftRadius: 8,
      borderTopRightRadius: 8,
      borderRadius: 2,
      backgroundColor: colors.chartBar,
    },
    todayBar: { backgroundColor: colors.chartBarToday },
  });
