import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, SplitRow } from '../../components';
import { MAX_BINS_PER_BATCH } from '../../domain/submission';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { useScaledWindowSize } from '../common/useScaledWindowSize';
import Lorry from './Lorry';

// With less room the count shrinks, and then the lorry goes, so that the
// last scan's result stays in view.
const MIN_HEIGHT_FOR_LARGE_COUNT = 780;
const MIN_HEIGHT_FOR_LORRY = 660;

/** The bin count in large type above a lorry that fills up. */
const LoadGauge = ({ binCount, estimatedWeightKg }) => {
  const { t } = useTranslation('scanning');
  const { formatTonnes } = useFormatters();
  const { height } = useScaledWindowSize();
  const freeCount = MAX_BINS_PER_BATCH - binCount;

  return (
    <View style={styles.gauge}>
      <View accessible>
        <AppText
          variant="count"
          align="center"
          style={height < MIN_HEIGHT_FOR_LARGE_COUNT && styles.smallCount}
        >
          {binCount}
        </AppText>
        <AppText variant="title" align="center">
          {t('common:of_bin_count', { count: MAX_BINS_PER_BATCH })}
        </AppText>
      </View>
      {height >= MIN_HEIGHT_FOR_LORRY && <Lorry binCount={binCount} />}
      <SplitRow>
        <AppText variant="label" color="textSecondary">
          {freeCount > 0
            ? t('room_left', { total: freeCount })
            : t('lorry_full')}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {t('common:weight_estimated', {
            weight: formatTonnes(estimatedWeightKg),
          })}
        </AppText>
      </SplitRow>
    </View>
  );
};

export default memo(LoadGauge);

const styles = StyleSheet.create({
  gauge: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  smallCount: { fontSize: 88, lineHeight: 92 },
});
