import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ScreenHeader, ScreenLayout } from '../../components';
import { getChangedValues } from '../../domain/textInput';
import { useBin, useBinActions, useBinTypeOptions } from '../../hooks/binHooks';
import BinNotesField from '../common/BinNotesField';
import { getBinName } from '../common/binText';
import BinTypePicker from '../common/BinTypePicker';
import QueryPlaceholder from '../common/QueryPlaceholder';
import RecordLoader from '../common/RecordLoader';
import { useDiscardPrompt } from '../common/useDiscardPrompt';

const EditBinForm = ({ bin }) => {
  const { t } = useTranslation('bins');
  const navigation = useNavigation();
  const binTypeQuery = useBinTypeOptions();
  const { editBin } = useBinActions();
  const promptToDiscard = useDiscardPrompt();
  const [edits, setEdits] = useState({});
  const changedValues = getChangedValues(bin, edits);

  // Saving leaves through popTo; any other way out would discard the edits.
  usePreventRemove(
    Object.keys(changedValues).length > 0,
    ({ data: { action } }) =>
      action.type === 'POP_TO'
        ? navigation.dispatch(action)
        : promptToDiscard(action),
  );

  const handleSave = async () => {
    if ((await editBin({ binId: bin.id, ...changedValues })).isSuccess) {
      navigation.popTo('BinDetail', { binId: bin.id }, { merge: true });
    }
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('edit')}
          subtitle={`${getBinName(bin)} · ${bin.binTypeName}`}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          icon="checkmark"
          label={t('common:action.save')}
          onPress={handleSave}
        />
      }
    >
      <BinNotesField
        value={edits.notes ?? bin.notes}
        onChangeText={notes => setEdits({ ...edits, notes })}
      />
      <QueryPlaceholder query={binTypeQuery}>
        <BinTypePicker
          options={binTypeQuery.data}
          value={edits.binTypeId ?? bin.binTypeId}
          onChange={binTypeId => setEdits({ ...edits, binTypeId })}
        />
      </QueryPlaceholder>
    </ScreenLayout>
  );
};

/** Changes the type or the notes of the bin `route.params.binId`. */
const EditBinScreen = ({ route }) => {
  const { t } = useTranslation('bins');

  return (
    <RecordLoader query={useBin(route.params.binId)} title={t('edit')}>
      {bin => <EditBinForm bin={bin} />}
    </RecordLoader>
  );
};

export default EditBinScreen;
