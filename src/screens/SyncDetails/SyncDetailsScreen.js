import { useTranslation } from 'react-i18next';
import { EmptyListView, ScreenHeader, ScreenLayout } from '../../components';
import { isStopped } from '../../domain/operations';
import { useQueueEntries, useSyncValue } from '../../hooks/syncHooks';
import CurrentSyncBadge from '../common/CurrentSyncBadge';
import DownloadProgressCard from '../common/DownloadProgressCard';
import { getPagedListProps } from '../common/getPagedListProps';
import { useLastSyncText } from '../common/useLastSyncText';
import SyncNowButton from '../common/SyncNowButton';
import { usePasswordPrompt } from '../SignIn/usePasswordPrompt';
import RefusedEntryCard from './RefusedEntryCard';
import RefusedScansBanner from './RefusedScansBanner';
import SyncStatePanel from './SyncStatePanel';
import WaitingEntryRow from './WaitingEntryRow';

const isRefused = entry => entry.operations.some(isStopped);

const isRefusedScan = entry =>
  entry.operations.every(
    operation => isStopped(operation) && operation.action === 'addBin',
  );

/** What is waiting to be sent and what was refused, one entry for each bin or batch. */
const SyncDetailsScreen = ({ navigation }) => {
  const { t } = useTranslation('sync');
  const query = useQueueEntries();
  const downloadProgress = useSyncValue('downloadProgress');
  const lastSyncText = useLastSyncText();
  const refusedScans = query.data?.filter(isRefusedScan) ?? [];
  usePasswordPrompt();

  const renderEntry = ({ item, index }) =>
    isRefused(item) ? (
      <RefusedEntryCard entry={item} />
    ) : (
      <WaitingEntryRow
        entry={item}
        isFirst={index === 0 || isRefused(query.data[index - 1])}
        isLast={index === query.data.length - 1}
      />
    );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={lastSyncText}
          chip={<CurrentSyncBadge />}
          onBack={navigation.goBack}
        >
          <SyncStatePanel />
        </ScreenHeader>
      }
      listProps={{
        ...getPagedListProps(query, {
          renderItem: renderEntry,
          emptyView: (
            <EmptyListView
              icon="cloud-done"
              title={t('empty.title')}
              message={t('empty.message')}
            />
          ),
        }),
        rowGap: 0,
      }}
      footer={<SyncNowButton />}
    >
      {downloadProgress && <DownloadProgressCard />}
      {refusedScans.length > 1 && <RefusedScansBanner entries={refusedScans} />}
    </ScreenLayout>
  );
};

export default SyncDetailsScreen;
