import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components';
import { useSessionActions } from '../../hooks/sessionHooks';

/** Returns a function that signs out after one confirmation, or two if work is unsent. */
export const useSignOut = () => {
  const { t } = useTranslation('session');
  const { confirmAction } = useDialog();
  const { eraseLocalData } = useSessionActions();

  const confirmSignOut = unsentCount =>
    confirmAction({
      icon: 'log-out-outline',
      tone: unsentCount > 0 ? 'danger' : 'warning',
      title:
        unsentCount > 0
          ? t('sign_out.unsent', { count: unsentCount })
          : t('sign_out.title'),
      message: t(
        unsentCount > 0 ? 'sign_out.unsent_message' : 'sign_out.message',
      ),
      confirmLabel: t('sign_out.action'),
      isCancelFirst: unsentCount > 0,
      cancelLabel: t('sign_out.cancel'),
    });

  const confirmErasure = unsentCount =>
    confirmAction({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('sign_out.erase_title', { count: unsentCount }),
      message: t('sign_out.erase_message'),
      confirmLabel: t('sign_out.erase_confirm'),
      cancelLabel: t('sign_out.cancel'),
    });

  return async ({ unsentCount }) => {
    if (!(await confirmSignOut(unsentCount))) {
      return;
    }
    if (unsentCount === 0 || (await confirmErasure(unsentCount))) {
      await eraseLocalData();
    }
  };
};
