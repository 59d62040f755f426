import { useTranslation } from 'react-i18next';

import { SYNC_APPEARANCE } from './statusAppearance';
import StatusChip from './StatusChip';

/** The chip of the whole queue. `status` is synced, pending or error. */
const SyncBadge = ({ status, pendingCount }) => {
  const { t } = useTranslation();

  return (
    <StatusChip
      {...SYNC_APPEARANCE[status]}
      label={t(`sync_badge.${status}`, { count: pendingCount })}
    />
  );
};

export default SyncBadge;
