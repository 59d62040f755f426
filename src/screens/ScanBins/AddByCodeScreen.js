import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BinListRow,
  Button,
  HintLine,
  ScreenHeader,
  ScreenLayout,
  SearchField,
  useToast,
} from '../../components';
import { useBatch, useBatchActions } from '../../hooks/batchHooks';
import { useBinList } from '../../hooks/binHooks';
import { getOutcomeTitle } from '../common/binText';
import ClosedBatchScreen from '../common/ClosedBatchScreen';
import { getPagedListProps } from '../common/getPagedListProps';
import NoBinsFoundView from '../common/NoBinsFoundView';
import RecordLoader from '../common/RecordLoader';
import { useAddBin } from './useAddBin';

const BinPicker = ({ batch }) => {
  const { t } = useTranslation('scanning');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { addBin, promptToMove } = useAddBin(batch);
  const { removeBinFromBatch } = useBatchActions();
  const [searchText, setSearchText] = useState('');
  // An added bin keeps its row, so a double tap cannot add the next bin too.
  const query = useBinList({ searchText, status: null });

  const handlePickBin = async bin => {
    const firstResult = await addBin({ binId: bin.id });
    const result =
      firstResult.outcome === 'inOtherDraft'
        ? await promptToMove(firstResult)
        : firstResult;
    if (result.outcome === 'added') {
      showToast({
        message: getOutcomeTitle(t, result),
        actionLabel: t('common:action.undo'),
        onAction: () =>
          removeBinFromBatch({
            batchId: batch.id,
            binId: bin.id,
            sourceBatchId: result.sourceBatch?.id,
          }),
      });
    } else if (result.isSuccess) {
      showToast({ tone: 'warning', message: getOutcomeTitle(t, result) });
    }
  };

  return (
    <ScreenLayout
      hasHeaderInput
      header={
        <ScreenHeader
          title={t('add_by_code')}
          subtitle={`${t('common:batch_name', { number: batch.localNumber })} · ${t('common:bin_count', { count: batch.binCount })}`}
          onBack={navigation.goBack}
        >
          <SearchField
            label={t('bins:search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </ScreenHeader>
      }
      listProps={getPagedListProps(query, {
        renderItem: ({ item }) => (
          <BinListRow bin={item} onPress={handlePickBin} />
        ),
        emptyView: <NoBinsFoundView />,
      })}
      footer={
        <Button label={t('common:action.done')} onPress={navigation.goBack} />
      }
    >
      <HintLine icon="add-circle-outline" message={t('add_by_code_hint')} />
    </ScreenLayout>
  );
};

/** Adds bins to the draft `route.params.batchId` by searching, for a dead tag or a phone without NFC. */
const AddByCodeScreen = ({ route }) => {
  const { t } = useTranslation('scanning');

  return (
    <RecordLoader
      query={useBatch(route.params.batchId)}
      title={t('add_by_code')}
    >
      {batch =>
        batch.status === 'draft' ? (
          <BinPicker batch={batch} />
        ) : (
          <ClosedBatchScreen batch={batch} />
        )
      }
    </RecordLoader>
  );
};

export default AddByCodeScreen;
