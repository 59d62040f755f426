import { useTranslation } from 'react-i18next';
import { useBatch } from '../../hooks/batchHooks';
import { usePermission } from '../../hooks/sessionHooks';
import BatchBuilder from '../BatchBuilder/BatchBuilder';
import BatchDetail from '../BatchDetail/BatchDetail';
import ClosedBatchScreen from '../common/ClosedBatchScreen';
import RecordLoader from '../common/RecordLoader';

/**
 * Shows `route.params.batchId` in the builder while it is a draft, and read-only
 * otherwise. One route serves both, because a sync can change the status at any time.
 */
const BatchScreen = ({ route: { params } }) => {
  const { t } = useTranslation('batches');
  const canListSubmittedBatches = usePermission('listSubmittedBatches');

  const renderBatch = batch => {
    if (batch.status === 'draft') {
      return (
        <BatchBuilder
          key={batch.id}
          batch={batch}
          requestedField={params.requestedField}
        />
      );
    }
    return canListSubmittedBatches ? (
      <BatchDetail batch={batch} />
    ) : (
      <ClosedBatchScreen batch={batch} />
    );
  };

  return (
    <RecordLoader query={useBatch(params.batchId)} title={t('batch')}>
      {renderBatch}
    </RecordLoader>
  );
};

export default BatchScreen;
