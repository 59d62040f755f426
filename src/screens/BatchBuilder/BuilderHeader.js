import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  IconButton,
  ProgressBar,
  ScreenHeader,
  SplitRow,
  useDialog,
  useToast,
} from '../../components';
import { MAX_BINS_PER_BATCH } from '../../domain/submission';
import { useBatchActions } from '../../hooks/batchHooks';
import { usePermission } from '../../hooks/sessionHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { getLoadedCountText } from '../common/binText';

const DeleteDraftButton = ({ batch }) => {
  const { t } = useTranslation('batchBuilder');
  const navigation = useNavigation();
  const { confirmAction } = useDialog();
  const { showToast } = useToast();
  const { deleteBatch } = useBatchActions();

  const handleDelete = async () => {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('delete.title', { number: batch.localNumber }),
      message: t('delete.message'),
      confirmLabel: t('delete.action'),
    });
    if (isConfirmed && (await deleteBatch({ batchId: batch.id })).isSuccess) {
      navigation.goBack();
      showToast({ message: t('delete.done', { number: batch.localNumber }) });
    }
  };

  return (
    <IconButton
      icon="trash-outline"
      label={t('delete.action')}
      onPress={handleDelete}
    />
  );
};

/** A draft's number, bin count and estimated weight. */
const BuilderHeader = ({ batch }) => {
  const { t } = useTranslation();
  const { formatTonnes } = useFormatters();
  const navigation = useNavigation();
  const canDeleteBatch = usePermission('deleteBatch');
  const capacityText = t('of_bin_count', { count: MAX_BINS_PER_BATCH });

  return (
    <ScreenHeader
      title={t('batch_name', { number: batch.localNumber })}
      subtitle={t('batchBuilder:saved')}
      subtitleIcon="create"
      right={canDeleteBatch && <DeleteDraftButton batch={batch} />}
      onBack={navigation.goBack}
    >
      <View style={styles.load}>
        <SplitRow style={styles.figures}>
          <View style={styles.count}>
            <AppText variant="display" color="onHeader">
              {batch.binCount}
            </AppText>
            <AppText variant="bodyStrong" color="onHeaderMuted">
              {capacityText}
            </AppText>
          </View>
          <AppText variant="bodyStrong" color="onHeader">
            {t('weight_estimated', {
              weight: formatTonnes(batch.estimatedWeightKg),
            })}
          </AppText>
        </SplitRow>
        <ProgressBar
          isOnHeader
          label={getLoadedCountText(t, batch.binCount)}
          value={batch.binCount}
          max={MAX_BINS_PER_BATCH}
        />
      </View>
    </ScreenHeader>
  );
};

export default BuilderHeader;

const styles = StyleSheet.create({
  load: {
    gap: spacing.xs,
    marginTop: -spacing.xs,
    padding: spacing.xs,
    paddingTop: 0,
  },
  figures: { alignItems: 'baseline' },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
