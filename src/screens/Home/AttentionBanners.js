import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useQueuedSubmitText } from '../common/useQueuedSubmitText';

const APPEARANCE = {
  refused: { tone: 'danger', icon: 'warning' },
  queued: { tone: 'warning', icon: 'cloud-upload' },
  rejected: { tone: 'danger', icon: 'close-circle' },
};

/** One banner for each batch that is rejected, or whose submit is unsent or refused. */
const AttentionBanners = ({ batches }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const queuedText = useQueuedSubmitText();

  return batches.map(batch => {
    const kind = batch.submitState ?? 'rejected';
    return (
      <Banner
        key={batch.id}
        {...APPEARANCE[kind]}
        title={t(`banner.${kind}.title`, { number: batch.localNumber })}
        message={
          kind === 'queued' ? queuedText.message : t(`banner.${kind}.message`)
        }
        onPress={() => navigation.navigate('Batch', { batchId: batch.id })}
      />
    );
  });
};

export default AttentionBanners;
