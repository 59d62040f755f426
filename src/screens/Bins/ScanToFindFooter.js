import { useTranslation } from 'react-i18next';
import { Button, ErrorLine } from '../../components';
import ScanPromptPanel from '../common/ScanPromptPanel';

/** The "Scan to find" button, and the prompt that replaces it while scanning. */
const ScanToFindFooter = ({ isScanning, problemMessage, onStart, onStop }) => {
  const { t } = useTranslation('bins');

  return (
    <>
      {problemMessage && <ErrorLine message={problemMessage} />}
      {isScanning ? (
        <>
          <ScanPromptPanel title={t('common:tag.waiting')} />
          <Button
            variant="outline"
            label={t('common:action.cancel')}
            onPress={onStop}
          />
        </>
      ) : (
        <Button variant="scan" label={t('scan_to_find')} onPress={onStart} />
      )}
    </>
  );
};

export default ScanToFindFooter;
