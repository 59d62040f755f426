import { useTranslation } from 'react-i18next';
import { AppText, Banner } from '../../components';
import BinLocationList from './BinLocationList';
import { getRefusalMessage } from './refusalText';

/** Says why the server refused a submit, and where the confirmed bins that left the batch are. */
const RefusedSubmitBanner = ({
  refusedSubmit: { operation, missingBins },
  onPress,
}) => {
  const { t } = useTranslation('batchBuilder');

  return (
    <Banner
      isAlert
      tone="danger"
      icon="warning"
      title={t('refused.title')}
      message={getRefusalMessage(t, operation)}
      onPress={onPress}
    >
      {missingBins.length > 0 && (
        <AppText variant="label">{t('refused.missing_bins')}</AppText>
      )}
      <BinLocationList bins={missingBins} />
    </Banner>
  );
};

export default RefusedSubmitBanner;
