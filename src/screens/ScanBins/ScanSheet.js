import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  ButtonRow,
  IconButton,
  NfcUnsupportedView,
  ScreenLayout,
} from '../../components';
import { spacing } from '../../theme';
import LoadGauge from './LoadGauge';
import ScanFeedback from './ScanFeedback';
import { useContinuousScan } from './useContinuousScan';

const SheetHeader = memo(({ batchNumber }) => {
  const { t } = useTranslation('scanning');
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <AppText role="heading" variant="heading">
          {t('common:batch_name', { number: batchNumber })}
        </AppText>
        <AppText variant="bodySecondary" color="textSecondary">
          {t('title')}
        </AppText>
      </View>
      <IconButton
        variant="muted"
        icon="close"
        label={t('common:action.close')}
        onPress={navigation.goBack}
      />
    </View>
  );
});

const SheetFooter = memo(({ batchId, isPaused, onResume }) => {
  const { t } = useTranslation('scanning');
  const navigation = useNavigation();

  return (
    <>
      {isPaused && (
        <Button variant="scan" label={t('paused')} onPress={onResume} />
      )}
      <ButtonRow>
        <Button
          variant="outline"
          label={t('add_by_code')}
          onPress={() => navigation.navigate('AddByCode', { batchId })}
        />
        <Button
          label={t('common:action.done')}
          onPress={() => navigation.popTo('Batch', { batchId })}
        />
      </ButtonRow>
    </>
  );
});

/** The running count, the lorry and the last scan's result. */
const ScanSheet = ({ batch, registeredBinId }) => {
  const { t } = useTranslation('scanning');
  const scan = useContinuousScan(batch, registeredBinId);
  const { availability, status, startScanning } = scan.scanner;

  return (
    <ScreenLayout
      isSheet
      header={<SheetHeader batchNumber={batch.localNumber} />}
      footer={
        <SheetFooter
          batchId={batch.id}
          isPaused={status === 'paused'}
          onResume={startScanning}
        />
      }
      contentStyle={styles.content}
    >
      {availability === 'unsupported' ? (
        <NfcUnsupportedView message={t('unsupported_message')} />
      ) : (
        <>
          <LoadGauge
            binCount={batch.binCount}
            estimatedWeightKg={batch.estimatedWeightKg}
          />
          <ScanFeedback {...scan} />
        </>
      )}
    </ScreenLayout>
  );
};

export default ScanSheet;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screenGutter,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
  content: { paddingVertical: 0 },
});
