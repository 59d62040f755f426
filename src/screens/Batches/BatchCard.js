import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Banner,
  BatchStatusChip,
  Card,
  Divider,
  Icon,
  NumberPlate,
  SplitRow,
} from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { joinDetails } from '../common/joinDetails';
import { useLoadText } from '../common/useLoadText';
import { useQueuedSubmitText } from '../common/useQueuedSubmitText';

const BatchNotice = ({ batch }) => {
  const { t } = useTranslation('batches');
  const queuedText = useQueuedSubmitText();

  if (batch.submitState === 'refused') {
    return (
      <Banner
        isCompact
        tone="danger"
        icon="warning"
        title={t('batchBuilder:refused.title')}
      />
    );
  }
  if (batch.submitState === 'queued') {
    return (
      <Banner
        isCompact
        tone="warning"
        icon="cloud-upload"
        title={queuedText.title}
      />
    );
  }
  return batch.status === 'rejected' ? (
    <Banner isCompact tone="danger" title={batch.rejectReason} />
  ) : (
    <Divider />
  );
};

/** A batch in the list. */
const BatchCard = ({ batch }) => {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const navigation = useNavigation();
  const getLoadText = useLoadText();
  const subtitle = joinDetails(
    batch.fruitDispatchNumber,
    formatWeekdayDate(batch.confirmedAt ?? batch.createdAt),
  );

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('Batch', { batchId: batch.id })}
    >
      <View style={styles.heading}>
        <SplitRow style={styles.title}>
          <View>
            <AppText variant="heading">
              {t('batch_name', { number: batch.localNumber })}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          </View>
          <BatchStatusChip status={batch.status} />
        </SplitRow>
        <Icon name="chevron-forward" size={20} color="textSecondary" />
      </View>
      <BatchNotice batch={batch} />
      <SplitRow>
        <AppText variant="label">{getLoadText(batch)}</AppText>
        {batch.vehicleReg !== '' && (
          <NumberPlate registration={batch.vehicleReg} />
        )}
      </SplitRow>
    </Card>
  );
};

export default memo(BatchCard);

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
