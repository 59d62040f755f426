import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components';

/**
 * Returns a function that offers to register the bin of an unknown tag, for the
 * draft `batchId` if given. It resolves to whether the user agreed.
 */
export const useUnknownTagPrompt = () => {
  const { t } = useTranslation('scanning');
  const navigation = useNavigation();
  const { confirmAction } = useDialog();

  return async ({ tagId, batchId }) => {
    const isConfirmed = await confirmAction({
      icon: 'pricetag-outline',
      title: t('unknown.title'),
      message: t('unknown.message', { tagId }),
      confirmLabel: t('unknown.register'),
      cancelLabel: t('common:action.not_now'),
    });
    if (isConfirmed) {
      navigation.push('RegisterBin', { tagA: tagId, batchId });
    }
    return isConfirmed;
  };
};
