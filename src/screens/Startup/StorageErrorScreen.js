import { useTranslation } from 'react-i18next';
import { Button, ErrorView, ScreenLayout, useDialog } from '../../components';
import { useSession, useSessionActions } from '../../hooks/sessionHooks';

/** Shown when the database cannot be opened. It offers a retry, and a reset after confirming. */
const StorageErrorScreen = () => {
  const { t } = useTranslation('session');
  const { confirmAction } = useDialog();
  const { storageErrorReason } = useSession();
  const { eraseLocalData, restartApp } = useSessionActions();

  const handleReset = async () => {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('storage.reset_title'),
      message: t('storage.reset_message'),
      confirmLabel: t('storage.reset_confirm'),
      isCancelFirst: true,
    });
    if (isConfirmed) {
      await eraseLocalData();
    }
  };

  return (
    <ScreenLayout
      footer={
        <Button
          isCompact
          variant="danger"
          label={t('storage.reset')}
          onPress={handleReset}
        />
      }
    >
      <ErrorView
        title={t('storage.title')}
        message={t(
          storageErrorReason === 'disk_full'
            ? 'storage.disk_full'
            : 'storage.message',
        )}
        onRetry={restartApp}
      />
    </ScreenLayout>
  );
};

export default StorageErrorScreen;
