import { useTranslation } from 'react-i18next';
import { useBin } from '../../hooks/binHooks';
import RecordLoader from '../common/RecordLoader';
import BinDetail from './BinDetail';

/** Shows the bin `route.params.binId`; `isNew` is set straight after its registration. */
const BinDetailScreen = ({ route: { params } }) => {
  const { t } = useTranslation('bins');

  return (
    <RecordLoader query={useBin(params.binId)} title={t('detail.title')}>
      {bin => <BinDetail bin={bin} isNew={params.isNew} />}
    </RecordLoader>
  );
};

export default BinDetailScreen;
