import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useSyncValue } from '../../hooks/syncHooks';
import { useSyncNow } from './useSyncNow';

/** Starts a sync, and is busy while any sync runs. */
const SyncNowButton = () => {
  const { t } = useTranslation();
  const isSyncing = useSyncValue('isSyncing');
  const handleSyncNow = useSyncNow();

  return (
    <Button
      icon="sync"
      label={t('action.sync_now')}
      isBusy={isSyncing}
      onPress={handleSyncNow}
    />
  );
};

export default SyncNowButton;
