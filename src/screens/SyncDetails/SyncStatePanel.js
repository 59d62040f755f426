import { useTranslation } from 'react-i18next';
import { AppText, HeaderPanel } from '../../components';
import { useSyncStatus } from '../../hooks/syncHooks';
import { useFormatters } from '../../hooks/useFormatters';

const ICONS = {
  syncing: 'sync',
  expired: 'lock-closed-outline',
  offline: 'cloud-offline-outline',
  retrying: 'time-outline',
  ready: 'checkmark-circle-outline',
};

const FAILURE_KEYS = {
  network: 'failure.weak_signal',
  timeout: 'failure.weak_signal',
  invalidResponse: 'failure.blocked',
  http: 'failure.server',
  storage: 'failure.storage',
};

const getState = ({
  isSyncing,
  isSessionExpired,
  isConnected,
  nextAttemptAt,
}) => {
  if (isSyncing) {
    return 'syncing';
  }
  if (isSessionExpired) {
    return 'expired';
  }
  if (!isConnected) {
    return 'offline';
  }
  return nextAttemptAt ? 'retrying' : 'ready';
};

/** Says what sync is doing, or when it will try next and why. */
const SyncStatePanel = () => {
  const { t } = useTranslation('sync');
  const { formatTime } = useFormatters();
  const syncStatus = useSyncStatus();
  const state = getState(syncStatus);
  const isRetrying = state === 'retrying';

  return (
    <HeaderPanel icon={ICONS[state]}>
      <AppText variant="bodyStrong" color="onHeader">
        {isRetrying
          ? t('next_attempt', { time: formatTime(syncStatus.nextAttemptAt) })
          : t(`state.${state}.title`)}
      </AppText>
      <AppText variant="caption" color="onHeader">
        {t(
          isRetrying
            ? FAILURE_KEYS[syncStatus.failureKind]
            : `state.${state}.message`,
        )}
      </AppText>
    </HeaderPanel>
  );
};

export default SyncStatePanel;
