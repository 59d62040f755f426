import { useTranslation } from 'react-i18next';

import Button from '../buttons/Button';
import IconDialog from './IconDialog';

/**
 * An IconDialog that calls `onClose(isConfirmed)`. A second confirmation sets
 * `isCancelFirst`, so that a double tap on the first one does not confirm both.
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
