import { useTranslation } from 'react-i18next';

import { BATCH_STATUS_APPEARANCE } from './statusAppearance';
import StatusChip from './StatusChip';

/** The chip of a batch's `status`. */
const BatchStatusChip = ({ status }) => {
  const { t } = useTranslation();

  return (
    <StatusChip
      {...BATCH_STATUS_APPEARANCE[status]}
      label={t(`batch_status.${status}`)}
    />
  );
};

export default BatchStatusChip;
