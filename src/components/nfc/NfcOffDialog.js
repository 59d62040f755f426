import { useTranslation } from 'react-i18next';

import Illustration from '../base/Illustration';
import Button from '../buttons/Button';
import IconDialog from '../dialog/IconDialog';

/** Asks to turn NFC on, and calls `onClose(shouldOpenSettings)`. */
const NfcOffDialog = ({ onClose }) => {
  const { t } = useTranslation();

  return (
    <IconDialog
      graphic={<Illustration name="nfcOff" width={140} />}
      title={t('nfc.off_title')}
      message={t('nfc.off_message')}
    >
      <Button
        icon="settings-outline"
        label={t('nfc.open_settings')}
        onPress={() => onClose(true)}
      />
      <Button
        variant="outline"
        label={t('action.not_now')}
        onPress={() => onClose(false)}
      />
    </IconDialog>
  );
};

export default NfcOffDialog;
