import { SyncBadge } from '../../components';
import { getBadgeStatus } from '../../domain/syncBadge';
import { useSyncStatus } from '../../hooks/syncHooks';

/** The sync badge. "All synced" is withheld until the first download has finished. */
const CurrentSyncBadge = () => {
  const syncStatus = useSyncStatus();
  const status = getBadgeStatus(syncStatus);

  if (status === 'synced' && !syncStatus.lastSyncAt) {
    return null;
  }
  return <SyncBadge status={status} pendingCount={syncStatus.pendingCount} />;
};

export default CurrentSyncBadge;
