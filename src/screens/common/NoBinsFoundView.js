import { useTranslation } from 'react-i18next';
import { EmptyListView } from '../../components';

/** The no-results state of a bin search. */
const NoBinsFoundView = () => {
  const { t } = useTranslation('bins');

  return (
    <EmptyListView
      icon="search"
      title={t('no_results.title')}
      message={t('no_results.message')}
    />
  );
};

export default NoBinsFoundView;
