import { useTranslation } from 'react-i18next';
import { useBatch } from '../../hooks/batchHooks';
import RecordLoader from '../common/RecordLoader';
import BatchReview from './BatchReview';

/** Reviews the draft `route.params.batchId`. */
const ReviewScreen = ({ route }) => {
  const { t } = useTranslation('review');

  return (
    <RecordLoader query={useBatch(route.params.batchId)} title={t('title')}>
      {batch => <BatchReview batch={batch} />}
    </RecordLoader>
  );
};

export default ReviewScreen;
