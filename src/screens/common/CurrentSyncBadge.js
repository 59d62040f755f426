import { SyncBadge } from '../../components';
import { useBadgeStatus, useSyncValue } from '../../hooks/syncHooks';

/** The sync badge. "All synced" is withheld until the first download has finished. */
const CurrentSyncBadge = () => {
  const status = useBadgeStatus();
  const pendingCount = useSyncValue('pendingCount');
  const lastSyncAt = useSyncValue('lastSyncAt');

  if (status === 'synced' && !lastSyncAt) {
    return null;
  }
  return <SyncBadge status={status} pendingCount={pendingCount} />;
};

export default CurrentSyncBadge;
