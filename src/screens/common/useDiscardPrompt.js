import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components';

/** Returns a function that asks before a navigation action discards unsaved input. */
export const useDiscardPrompt = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useDialog();

  return async action => {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('discard_prompt.title'),
      message: t('discard_prompt.message'),
      confirmLabel: t('action.discard'),
      cancelLabel: t('discard_prompt.cancel'),
    });
    if (isConfirmed) {
      navigation.dispatch(action);
    }
  };
};
