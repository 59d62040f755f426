import { useTranslation } from 'react-i18next';
import { Banner, Button, ButtonRow, useDialog } from '../../components';
import { useSyncActions } from '../../hooks/syncHooks';

/** Retries or discards many refused scans at once; a load that syncs too late leaves dozens. */
const RefusedScansBanner = ({ entries }) => {
  const { t } = useTranslation('sync');
  const { confirmAction } = useDialog();
  const { discardRefusedChanges, retryRefusedChanges } = useSyncActions();
  const count = entries.length;

  const applyToAll = action =>
    Promise.all(entries.map(({ id }) => action({ entityId: id })));

  const handleDiscard = async () => {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('scans.title', { count }),
      message: t('scans.discard_message'),
      confirmLabel: t('scans.discard'),
    });
    if (isConfirmed) {
      await applyToAll(discardRefusedChanges);
    }
  };

  return (
    <Banner tone="warning" title={t('scans.title', { count })}>
      <ButtonRow isEven>
        <Button
          isCompact
          variant="danger"
          label={t('scans.discard')}
          onPress={handleDiscard}
        />
        <Button
          isCompact
          variant="outline"
          label={t('scans.retry')}
          onPress={() => applyToAll(retryRefusedChanges)}
        />
      </ButtonRow>
    </Banner>
  );
};

export default RefusedScansBanner;
