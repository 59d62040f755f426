import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BinListRow,
  Button,
  ChoiceChips,
  EmptyListView,
  IconButton,
  ScreenHeader,
  ScreenLayout,
  SearchField,
} from '../../components';
import { useBinCounts, useBinList } from '../../hooks/binHooks';
import { useSession } from '../../hooks/sessionHooks';
import { getPagedListProps } from '../common/getPagedListProps';
import { joinDetails } from '../common/joinDetails';
import NoBinsFoundView from '../common/NoBinsFoundView';
import ScanToFindFooter from './ScanToFindFooter';
import { useScanToFind } from './useScanToFind';

const STATUS_FILTERS = [
  { value: 'all', labelKey: 'all_statuses' },
  { value: 'registered', labelKey: 'common:bin_status.registered' },
  { value: 'inBatch', labelKey: 'common:bin_status.in_batch' },
  { value: 'dispatched', labelKey: 'common:bin_status.dispatched' },
];

/** The farm's bins, with a search, a status filter and "Scan to find". */
const BinsScreen = ({ navigation }) => {
  const { t } = useTranslation('bins');
  const { farm } = useSession();
  const [searchText, setSearchText] = useState('');
  const [statusFilter, setStatusFilter] = useState('all');
  const query = useBinList({
    searchText,
    status: statusFilter === 'all' ? null : statusFilter,
  });
  const { data: counts } = useBinCounts();
  const scanToFind = useScanToFind();

  const totalCount =
    counts && counts.registered + counts.inBatch + counts.dispatched;
  const isFarmEmpty = totalCount === 0;
  const subtitle = joinDetails(
    totalCount && t('common:bin_count', { count: totalCount }),
    farm?.name,
  );

  const handleRegister = () => navigation.navigate('RegisterBin');
  const handleOpenBin = useCallback(
    bin => navigation.navigate('BinDetail', { binId: bin.id }),
    [navigation],
  );
  const renderBin = useCallback(
    ({ item }) => <BinListRow bin={item} onPress={handleOpenBin} />,
    [handleOpenBin],
  );

  return (
    <ScreenLayout
      hasHeaderInput
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={subtitle}
          right={
            !isFarmEmpty && (
              <IconButton
                icon="add"
                label={t('common:action.register_bin')}
                onPress={handleRegister}
              />
            )
          }
          onBack={navigation.goBack}
        >
          <SearchField
            label={t('search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </ScreenHeader>
      }
      listProps={getPagedListProps(query, {
        renderItem: renderBin,
        emptyView: isFarmEmpty ? (
          <EmptyListView
            title={t('empty.title')}
            message={t('empty.message')}
          />
        ) : (
          <NoBinsFoundView />
        ),
      })}
      footer={
        isFarmEmpty ? (
          <Button
            icon="add"
            label={t('common:action.register_bin')}
            onPress={handleRegister}
          />
        ) : (
          scanToFind.isSupported && <ScanToFindFooter {...scanToFind} />
        )
      }
    >
      {!isFarmEmpty && (
        <ChoiceChips
          label={t('detail.status')}
          options={STATUS_FILTERS.map(({ value, labelKey }) => ({
            value,
            label: t(labelKey),
          }))}
          value={statusFilter}
          onChange={setStatusFilter}
        />
      )}
    </ScreenLayout>
  );
};

export default BinsScreen;
