import { useTranslation } from 'react-i18next';
import { useSyncValue } from '../../hooks/syncHooks';

/** Returns the `title` and `message` that say why a submission has not been sent. */
export const useQueuedSubmitText = () => {
  const { t } = useTranslation('batches');
  const key = useSyncValue('isSessionExpired') ? 'queued_expired' : 'queued';
  return { title: t(`${key}.title`), message: t(`${key}.message`) };
};
