import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyListView, ScreenHeader, ScreenLayout } from '../../components';
import QueryPlaceholder from './QueryPlaceholder';

/** Renders `children(record)`, or a whole screen for a loading, failed or deleted record. */
const RecordLoader = ({ query, title, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (query.data && !query.isError) {
    return children(query.data);
  }
  return (
    <ScreenLayout
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
    >
      <QueryPlaceholder query={query}>
        <EmptyListView
          icon="trash-outline"
          title={t('deleted_record.title')}
          message={t('deleted_record.message')}
        />
      </QueryPlaceholder>
    </ScreenLayout>
  );
};

export default RecordLoader;
