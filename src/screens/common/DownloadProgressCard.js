import { useTranslation } from 'react-i18next';
import { AppText, Card, ProgressBar, SplitRow } from '../../components';
import { useSyncValue } from '../../hooks/syncHooks';

/** Shows the progress of a download that takes several requests. */
const DownloadProgressCard = () => {
  const { t } = useTranslation('sync');
  const downloadProgress = useSyncValue('downloadProgress');

  if (!downloadProgress) {
    return null;
  }
  return (
    <Card>
      <SplitRow>
        <AppText variant="bodyStrong">{t('download.title')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('download.progress', downloadProgress)}
        </AppText>
      </SplitRow>
      <ProgressBar
        label={t('download.title')}
        value={downloadProgress.storedCount}
        max={downloadProgress.totalCount}
      />
    </Card>
  );
};

export default DownloadProgressCard;
