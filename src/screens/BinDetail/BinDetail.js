import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  BinStatusChip,
  BinSummary,
  Card,
  DetailRow,
  DividedCard,
  LabeledValue,
  ScreenHeader,
  ScreenLayout,
  SyncStateChip,
  TagRow,
} from '../../components';
import { usePermission } from '../../hooks/sessionHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { getBinLocation } from '../common/binText';
import BinConflictBanner from './BinConflictBanner';
import { useBinFooter } from './useBinFooter';

const getTagState = (tagId, replacement) =>
  replacement && [replacement.bin.tagA, replacement.bin.tagB].includes(tagId)
    ? 'inUse'
    : 'saved';

/** A bin's code, type, tags, status and history, with the actions that apply to it. */
const BinDetail = ({ bin, isNew }) => {
  const { t } = useTranslation('bins');
  const { formatFullDateTime } = useFormatters();
  const navigation = useNavigation();
  const canListSubmittedBatches = usePermission('listSubmittedBatches');
  const footer = useBinFooter(bin, isNew);
  const hasConflict = bin.refusedOperation !== null;
  const canOpenBatch =
    bin.batchStatus === 'draft' ||
    (bin.batchStatus !== null && canListSubmittedBatches);
  const handleOpenBatch = () =>
    navigation.navigate('Batch', { batchId: bin.batchId });

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={bin.code ?? t('common:pending_code')}
          subtitle={t('detail.title')}
          chip={<SyncStateChip syncState={bin.syncState} />}
          onBack={navigation.goBack}
        />
      }
      footer={footer}
    >
      {hasConflict ? (
        <BinConflictBanner
          bin={bin}
          sharedTagLetter={
            getTagState(bin.tagA, bin.replacement) === 'inUse' ? 'A' : 'B'
          }
        />
      ) : (
        <Card>
          <BinSummary status={bin.status}>
            <LabeledValue
              variant="heading"
              label={t('common:field.bin_type')}
              value={bin.binTypeName}
            />
          </BinSummary>
        </Card>
      )}
      <DividedCard>
        <TagRow
          letter="A"
          tagId={bin.tagA}
          state={getTagState(bin.tagA, bin.replacement)}
        />
        <TagRow
          letter="B"
          tagId={bin.tagB}
          state={getTagState(bin.tagB, bin.replacement)}
        />
      </DividedCard>
      <DividedCard>
        {hasConflict && (
          <DetailRow
            label={t('common:field.bin_type')}
            value={bin.binTypeName}
          />
        )}
        {hasConflict && (
          <DetailRow label={t('detail.status')}>
            <BinStatusChip status={bin.status} />
          </DetailRow>
        )}
        <DetailRow
          label={t('detail.current_batch')}
          value={getBinLocation(t, bin)}
          onPress={canOpenBatch ? handleOpenBatch : undefined}
        />
        <DetailRow label={t('detail.created_by')} value={bin.createdByName} />
        <DetailRow
          label={t('detail.created_at')}
          value={formatFullDateTime(bin.createdAt)}
        />
        {bin.notes !== '' && (
          <DetailRow
            isMultiline
            label={t('common:field.notes')}
            value={bin.notes}
          />
        )}
      </DividedCard>
    </ScreenLayout>
  );
};

export default BinDetail;
