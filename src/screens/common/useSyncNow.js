import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import { useSyncActions } from '../../hooks/syncHooks';

/** Returns a press handler that syncs and then says how it went. */
export const useSyncNow = () => {
  const { t } = useTranslation('sync');
  const { showToast } = useToast();
  const { syncNow } = useSyncActions();

  return async () => {
    const { failureKind, isSessionExpired, lastSyncAt, refusedCount } =
      await syncNow();
    if (failureKind) {
      showToast({ tone: 'warning', message: t('result.failed') });
    } else if (refusedCount > 0) {
      showToast({ tone: 'danger', message: t('result.refused') });
    } else if (lastSyncAt && !isSessionExpired) {
      showToast({ message: t('result.finished') });
    }
  };
};
