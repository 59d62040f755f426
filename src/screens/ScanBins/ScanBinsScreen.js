import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useBatch } from '../../hooks/batchHooks';
import { playVibration } from '../../utils/vibration';
import ClosedBatchScreen from '../common/ClosedBatchScreen';
import RecordLoader from '../common/RecordLoader';
import ScanSheet from './ScanSheet';

/** Scans bins into the draft `route.params.batchId` until the user is done. */
const ScanBinsScreen = ({ route: { params } }) => {
  const { t } = useTranslation('scanning');
  const query = useBatch(params.batchId);
  const cannotScan =
    query.isError || (query.isSuccess && query.data?.status !== 'draft');

  // Another device can submit or delete the draft while the user is not looking at the screen.
  useEffect(() => {
    if (cannotScan) {
      playVibration('paused');
    }
  }, [cannotScan]);

  return (
    <RecordLoader query={query} title={t('title')}>
      {batch =>
        batch.status === 'draft' ? (
          <ScanSheet batch={batch} registeredBinId={params.registeredBinId} />
        ) : (
          <ClosedBatchScreen batch={batch} />
        )
      }
    </RecordLoader>
  );
};

export default ScanBinsScreen;
