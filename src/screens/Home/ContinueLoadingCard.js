import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppPressable,
  AppText,
  BatchStatusChip,
  BinThumbnail,
  Button,
  Card,
  Icon,
  ProgressBar,
  SplitRow,
} from '../../components';
import { MAX_BINS_PER_BATCH } from '../../domain/submission';
import { useFormatters } from '../../hooks/useFormatters';
import { sizes, spacing } from '../../theme';
import { getLoadedCountText } from '../common/binText';

const NoDraftCard = () => {
  const { t } = useTranslation('home');

  return (
    <Card style={styles.row}>
      <BinThumbnail size="medium" />
      <View style={styles.details}>
        <AppText variant="rowTitle">{t('no_draft.title')}</AppText>
        <AppText variant="bodySecondary" color="textSecondary">
          {t('no_draft.message')}
        </AppText>
      </View>
    </Card>
  );
};

/** The draft that was last worked on, with a button that resumes scanning. */
const ContinueLoadingCard = ({ draft }) => {
  const { t } = useTranslation();
  const { formatTonnes } = useFormatters();
  const navigation = useNavigation();

  if (!draft) {
    return <NoDraftCard />;
  }
  const binCountText = getLoadedCountText(t, draft.binCount);

  return (
    <Card style={styles.card}>
      <AppPressable
        style={styles.row}
        onPress={() => navigation.navigate('Batch', { batchId: draft.id })}
      >
        <View style={styles.details}>
          <SplitRow>
            <AppText variant="caption" color="textSecondary">
              {t('home:continue_loading')}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t('weight_estimated_short', {
                weight: formatTonnes(draft.estimatedWeightKg),
              })}
            </AppText>
          </SplitRow>
          <SplitRow>
            <SplitRow>
              <AppText variant="title">
                {t('batch_name', { number: draft.localNumber })}
              </AppText>
              <BatchStatusChip status="draft" />
            </SplitRow>
            <AppText variant="bodyStrong">{binCountText}</AppText>
          </SplitRow>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </AppPressable>
      <ProgressBar
        label={binCountText}
        value={draft.binCount}
        max={MAX_BINS_PER_BATCH}
      />
      <Button
        variant="scan"
        label={t('action.scan_bin')}
        onPress={() => navigation.navigate('ScanBins', { batchId: draft.id })}
      />
    </Card>
  );
};

export default ContinueLoadingCard;

const styles = StyleSheet.create({
  card: { gap: spacing.buttonGap, paddingTop: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  details: { flex: 1 },
});
