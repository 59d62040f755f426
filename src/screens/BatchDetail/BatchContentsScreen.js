import { useTranslation } from 'react-i18next';
import { ScreenHeader, ScreenLayout } from '../../components';
import { useBatch } from '../../hooks/batchHooks';
import DocketCard from '../common/DocketCard';
import RecordLoader from '../common/RecordLoader';
import ShareDocketButton from './ShareDocketButton';

/** The docket of the batch `route.params.batchId`: its details, notes and every bin. */
const BatchContentsScreen = ({ navigation, route }) => {
  const { t } = useTranslation('batches');

  return (
    <RecordLoader
      query={useBatch(route.params.batchId)}
      title={t('docket.title')}
    >
      {batch => (
        <ScreenLayout
          header={
            <ScreenHeader
              title={t('docket.title')}
              subtitle={t('common:batch_name', { number: batch.localNumber })}
              onBack={navigation.goBack}
            />
          }
          footer={
            batch.status !== 'draft' && <ShareDocketButton batch={batch} />
          }
        >
          <DocketCard batch={batch} />
        </ScreenLayout>
      )}
    </RecordLoader>
  );
};

export default BatchContentsScreen;
