import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components';
import { useBinActions } from '../../hooks/binHooks';
import { useSyncActions } from '../../hooks/syncHooks';

/**
 * Returns a function that offers to register the bin of an unknown tag, for the
 * draft `batchId` if given. It syncs meanwhile, in case another device has
 * registered the bin, and resolves to `{bin, isRegistering}`, where `bin` is
 * null unless the tag has become known.
 */
export const useUnknownTagPrompt = () => {
  const { t } = useTranslation('scanning');
  const navigation = useNavigation();
  const { confirmAction, dismissDialog } = useDialog();
  const { lookUpTag } = useBinActions();
  const { syncIfConnected } = useSyncActions();

  return async ({ tagId, batchId }) => {
    let isPromptOpen = true;
    syncIfConnected().then(async () => {
      const { bin } = await lookUpTag({ tagId });
      if (bin && isPromptOpen) {
        dismissDialog();
      }
    });

    const isConfirmed = await confirmAction({
      icon: 'pricetag-outline',
      title: t('unknown.title'),
      message: t('unknown.message', { tagId }),
      confirmLabel: t('unknown.register'),
      cancelLabel: t('common:action.not_now'),
    });
    isPromptOpen = false;

    const { bin } = await lookUpTag({ tagId });
    const isRegistering = isConfirmed && !bin;
    if (isRegistering) {
      navigation.push('RegisterBin', { tagA: tagId, batchId });
    }
    return { bin, isRegistering };
  };
};
