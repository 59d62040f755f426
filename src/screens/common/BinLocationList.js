import { useTranslation } from 'react-i18next';
import { AppText, SplitRow } from '../../components';
import { getBinLocation, getBinName } from './binText';

/** One line for each bin, saying where it is now. */
const BinLocationList = ({ bins }) => {
  const { t } = useTranslation();

  return bins.map(bin => (
    <SplitRow key={bin.id}>
      <AppText variant="tagIdSmall">{getBinName(bin)}</AppText>
      <AppText variant="label">{getBinLocation(t, bin)}</AppText>
    </SplitRow>
  ));
};

export default BinLocationList;
