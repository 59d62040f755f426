import { SyncBadge } from '../../components';
import { useSyncBadge } from '../../hooks/syncHooks';

/** The sync badge for the queue's current state. */
const CurrentSyncBadge = () => <SyncBadge {...useSyncBadge()} />;

export default CurrentSyncBadge;
