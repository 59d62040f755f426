import { useTranslation } from 'react-i18next';

import { BIN_STATUS_APPEARANCE } from './statusAppearance';
import StatusChip from './StatusChip';

/** The chip of a bin's `status`. */
const BinStatusChip = ({ status }) => {
  const { t } = useTranslation();
  const { labelKey, ...appearance } = BIN_STATUS_APPEARANCE[status];

  return <StatusChip {...appearance} label={t(labelKey)} />;
};

export default BinStatusChip;
