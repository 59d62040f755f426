import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import BinLocationList from '../common/BinLocationList';
import RefusedSubmitBanner from '../common/RefusedSubmitBanner';
import { useQueuedSubmitText } from '../common/useQueuedSubmitText';

/** Says whether a batch has reached the processor, why it was rejected, and what was left off. */
const BatchNotices = ({ batch }) => {
  const { t } = useTranslation('batches');
  const navigation = useNavigation();
  const queuedText = useQueuedSubmitText();
  const { status, submitState, refusedSubmit, omittedBins } = batch;
  const isQueued = submitState === 'queued';
  const handleOpenSyncDetails = () => navigation.navigate('SyncDetails');

  return (
    <>
      {refusedSubmit && (
        <RefusedSubmitBanner
          refusedSubmit={refusedSubmit}
          onPress={handleOpenSyncDetails}
        />
      )}
      {isQueued && (
        <Banner
          isAlert
          tone="warning"
          icon="cloud-upload"
          {...queuedText}
          onPress={handleOpenSyncDetails}
        />
      )}
      {status === 'submitted' && !isQueued && (
        <Banner
          isAlert
          tone="success"
          icon="cloud-done"
          title={t('received.title')}
          message={t('received.message')}
        />
      )}
      {status === 'rejected' && (
        <Banner
          tone="danger"
          icon="close-circle"
          title={t('rejection_reason')}
          message={batch.rejectReason}
        />
      )}
      {omittedBins.length > 0 && (
        <Banner
          tone="warning"
          title={t('omitted.title', { count: omittedBins.length })}
          message={t('omitted.message')}
        >
          <BinLocationList bins={omittedBins} />
        </Banner>
      )}
    </>
  );
};

export default BatchNotices;
