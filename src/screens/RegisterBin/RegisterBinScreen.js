import { useTranslation } from 'react-i18next';
import { EmptyListView, ScreenHeader, ScreenLayout } from '../../components';
import { useBinTypeOptions } from '../../hooks/binHooks';
import RecordLoader from '../common/RecordLoader';
import SyncNowButton from '../common/SyncNowButton';
import RegistrationForm from './RegistrationForm';

const NoBinTypesScreen = ({ onBack }) => {
  const { t } = useTranslation('registerBin');

  return (
    <ScreenLayout
      header={
        <ScreenHeader title={t('common:action.register_bin')} onBack={onBack} />
      }
      footer={<SyncNowButton />}
    >
      <EmptyListView
        icon="cloud-download-outline"
        title={t('no_types.title')}
        message={t('no_types.message')}
      />
    </ScreenLayout>
  );
};

/**
 * Registers a bin. The optional route params are `binTypeId`, which skips the
 * first step, and `tagA` with `batchId` for an unknown tag met while loading.
 */
const RegisterBinScreen = ({ navigation, route }) => {
  const { t } = useTranslation();

  return (
    <RecordLoader query={useBinTypeOptions()} title={t('action.register_bin')}>
      {options =>
        options.binTypes.length > 0 ? (
          <RegistrationForm
            binTypeOptions={options}
            presets={route.params ?? {}}
          />
        ) : (
          <NoBinTypesScreen onBack={navigation.goBack} />
        )
      }
    </RecordLoader>
  );
};

export default RegisterBinScreen;
