import { useTranslation } from 'react-i18next';

import { SYNC_APPEARANCE } from './statusAppearance';
import StatusChip from './StatusChip';

// Most rows of a list are synced, so that state is muted there.
const PLAIN_APPEARANCE = {
  ...SYNC_APPEARANCE,
  synced: { icon: 'cloud-done-outline', tone: 'neutral' },
};

/** The chip of a record's `syncState`. List rows use `isPlain`. */
const SyncStateChip = ({ syncState, isPlain = false }) => {
  const { t } = useTranslation();
  const appearance = (isPlain ? PLAIN_APPEARANCE : SYNC_APPEARANCE)[syncState];

  return (
    <StatusChip
      {...appearance}
      label={t(`sync_state.${syncState}`)}
      isPlain={isPlain}
    />
  );
};

export default SyncStateChip;
