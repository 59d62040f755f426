import { useTranslation } from 'react-i18next';
import { useSyncValue } from '../../hooks/syncHooks';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns, for example, "Last sync today, 13:05". */
export const useLastSyncText = () => {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const lastSyncAt = useSyncValue('lastSyncAt');
  return lastSyncAt
    ? t('last_sync', { time: formatRelativeDateTime(lastSyncAt) })
    : t('never_synced');
};
