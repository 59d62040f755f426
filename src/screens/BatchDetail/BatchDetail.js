import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppPressable,
  AppText,
  BatchStatusChip,
  Button,
  DividedCard,
  Icon,
  ScreenHeader,
  ScreenLayout,
} from '../../components';
import { useBatchActions } from '../../hooks/batchHooks';
import { sizes, spacing } from '../../theme';
import DispatchValue from '../common/DispatchValue';
import FieldGrid from '../common/FieldGrid';
import { useLoadText } from '../common/useLoadText';
import { usePasswordPrompt } from '../SignIn/usePasswordPrompt';
import BatchNotices from './BatchNotices';
import ShareDocketButton from './ShareDocketButton';
import Timeline from './Timeline';

/** A submitted, accepted or rejected batch. */
const BatchDetail = ({ batch }) => {
  const { t } = useTranslation('batches');
  const navigation = useNavigation();
  const { reopenBatch } = useBatchActions();
  const getLoadText = useLoadText();
  const batchId = batch.id;
  usePasswordPrompt();

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('common:batch_name', { number: batch.localNumber })}
          subtitle={getLoadText(batch)}
          chip={<BatchStatusChip status={batch.status} />}
          onBack={navigation.goBack}
        />
      }
      footer={
        batch.status === 'rejected' ? (
          <Button
            icon="arrow-undo"
            label={t('reopen')}
            onPress={() => reopenBatch({ batchId })}
          />
        ) : (
          <ShareDocketButton batch={batch} />
        )
      }
    >
      <BatchNotices batch={batch} />
      <DividedCard>
        <FieldGrid>
          <DispatchValue batch={batch} field="fruitDispatchNumber" />
          <DispatchValue batch={batch} field="vehicleReg" />
          <DispatchValue batch={batch} field="haulierName" />
          <DispatchValue batch={batch} field="driverName" />
        </FieldGrid>
        <AppPressable
          style={styles.contentsLink}
          onPress={() => navigation.navigate('BatchContents', { batchId })}
        >
          <Icon name="cube-outline" color="primary" />
          <AppText variant="bodyStrong" style={styles.contentsLabel}>
            {t('view_contents', { count: batch.binCount })}
          </AppText>
          <Icon name="chevron-forward" size={20} color="textSecondary" />
        </AppPressable>
      </DividedCard>
      <Timeline events={batch.events} />
    </ScreenLayout>
  );
};

export default BatchDetail;

const styles = StyleSheet.create({
  contentsLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.input,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.sm,
  },
  contentsLabel: { flex: 1 },
});
