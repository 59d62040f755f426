import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyListView,
  ScreenHeader,
  ScreenLayout,
  SegmentedControl,
} from '../../components';
import { useBatchCounts, useBatchList } from '../../hooks/batchHooks';
import { usePermission } from '../../hooks/sessionHooks';
import { sumBy } from '../../utils/collections';
import { getPagedListProps } from '../common/getPagedListProps';
import { useNewBatch } from '../common/useNewBatch';
import BatchCard from './BatchCard';

const STATUSES_BY_SEGMENT = {
  draft: ['draft'],
  submitted: ['submitted'],
  decided: ['accepted', 'rejected'],
};

const renderBatch = ({ item }) => <BatchCard batch={item} />;

/** The farm's batches by status. A harvester sees the drafts only. */
const BatchesScreen = ({ navigation }) => {
  const { t } = useTranslation('batches');
  const canListSubmittedBatches = usePermission('listSubmittedBatches');
  const [segment, setSegment] = useState('draft');
  const query = useBatchList(STATUSES_BY_SEGMENT[segment]);
  const { data: counts } = useBatchCounts();
  const handleNewBatch = useNewBatch();

  const segments = canListSubmittedBatches
    ? Object.keys(STATUSES_BY_SEGMENT)
    : ['draft'];
  const visibleStatuses = segments.flatMap(name => STATUSES_BY_SEGMENT[name]);

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={
            counts &&
            t('batch_count', {
              count: sumBy(visibleStatuses, status => counts[status]),
            })
          }
          onBack={navigation.goBack}
        />
      }
      listProps={getPagedListProps(query, {
        renderItem: renderBatch,
        emptyView: (
          <EmptyListView
            icon="layers-outline"
            title={t(`empty.${segment}.title`)}
            message={t(`empty.${segment}.message`)}
          />
        ),
      })}
      footer={
        <Button
          icon="add"
          label={t('common:action.new_batch')}
          onPress={handleNewBatch}
        />
      }
    >
      {canListSubmittedBatches && (
        <SegmentedControl
          options={segments.map(value => ({
            value,
            label: t(`segment.${value}`),
          }))}
          value={segment}
          onChange={setSegment}
        />
      )}
    </ScreenLayout>
  );
};

export default BatchesScreen;
