import { useTranslation } from 'react-i18next';

import Illustration from '../base/Illustration';
import MessageView from '../feedback/MessageView';

/** The MessageView that replaces a scanning step on a phone without NFC. */
const NfcUnsupportedView = messageProps => {
  const { t } = useTranslation();

  return (
    <MessageView
      graphic={<Illustration name="nfcOff" width={160} />}
      title={t('nfc.unsupported_title')}
      message={t('nfc.unsupported_message')}
      {...messageProps}
    />
  );
};

export default NfcUnsupportedView;
