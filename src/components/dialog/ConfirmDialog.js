import { useTranslation } from 'react-i18next';

import Button from '../buttons/Button';
import IconDialog from './IconDialog';

/**
 * An IconDialog that calls `onClose(isConfirmed)`. Of two confirmations in a
 * row, the first sets `isCancelFirst`, so that a double tap does not confirm both.
 */
const ConfirmDialog = ({
  confirmLabel,
  cancelLabel,
  isCancelFirst = false,
  onClose,
  ...dialogProps
}) => {
  const { t } = useTranslation();
  const cancelButton = (
    <Button
      variant="outline"
      label={cancelLabel ?? t('action.cancel')}
      onPress={() => onClose(false)}
    />
  );

  return (
    <IconDialog {...dialogProps}>
      {isCancelFirst && cancelButton}
      <Button
        variant={dialogProps.tone === 'danger' ? 'dangerFill' : 'primary'}
        label={confirmLabel}
        onPress={() => onClose(true)}
      />
      {!isCancelFirst && cancelButton}
    </IconDialog>
  );
};

export default ConfirmDialog;
