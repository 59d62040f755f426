import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyListView,
  ScreenHeader,
  ScreenLayout,
} from '../../components';

/** Replaces a screen that works on a draft once another device has submitted it. */
const ClosedBatchScreen = ({ batch }) => {
  const { t } = useTranslation('batchBuilder');
  const navigation = useNavigation();

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('common:batch_name', { number: batch.localNumber })}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button label={t('closed.go_home')} onPress={navigation.popToTop} />
      }
    >
      <EmptyListView
        icon="paper-plane"
        title={t('closed.title')}
        message={t('closed.message')}
      />
    </ScreenLayout>
  );
};

export default ClosedBatchScreen;
