import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Button,
  ButtonRow,
  ScreenLayout,
  SegmentedControl,
} from '../../components';
import { useDiscardPrompt } from '../common/useDiscardPrompt';
import BuilderBanners from './BuilderBanners';
import BuilderHeader from './BuilderHeader';
import DispatchForm from './DispatchForm';
import { useDispatchForm } from './useDispatchForm';
import { useDraftBinList } from './useDraftBinList';

const getInitialTab = ({ refusedSubmit }) =>
  refusedSubmit?.operation.refusal.reason === 'duplicate_dispatch_number'
    ? 'details'
    : 'bins';

/**
 * A draft's bins and dispatch details. Review sets `requestedField` to the
 * field, or to `bins`, that the user chose to correct.
 */
const BatchBuilder = ({ batch, requestedField }) => {
  const { t } = useTranslation('batchBuilder');
  const navigation = useNavigation();
  const form = useDispatchForm(batch);
  const binListProps = useDraftBinList(batch);
  const [tab, setTab] = useState(getInitialTab(batch));
  const [hasReviewed, setHasReviewed] = useState(false);
  const promptToDiscard = useDiscardPrompt();

  usePreventRemove(Boolean(form.tooLongField), ({ data }) =>
    promptToDiscard(data.action),
  );

  useEffect(() => {
    if (requestedField) {
      setTab(requestedField === 'bins' ? 'bins' : 'details');
    }
  }, [requestedField]);

  const leaveForm = () => {
    Keyboard.dismiss();
    navigation.setParams({ requestedField: undefined });
    return form.finishEditing();
  };

  const handleChangeTab = nextTab => {
    leaveForm();
    setTab(nextTab);
  };

  const handleScan = () => {
    leaveForm();
    navigation.navigate('ScanBins', { batchId: batch.id });
  };

  const handleReview = async () => {
    const isSaved = await leaveForm();
    // Review would show the stored value, which may be a valid-looking prefix of the typed one.
    if (form.tooLongField) {
      navigation.setParams({ requestedField: form.tooLongField });
    } else if (isSaved) {
      setHasReviewed(true);
      navigation.navigate('Review', { batchId: batch.id });
    }
  };

  return (
    <ScreenLayout
      header={<BuilderHeader batch={batch} />}
      listProps={tab === 'bins' ? binListProps : undefined}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            label={t('review')}
            onPress={handleReview}
          />
          <Button
            variant="scan"
            label={t('common:action.scan_bin')}
            onPress={handleScan}
          />
        </ButtonRow>
      }
    >
      <BuilderBanners batch={batch} />
      <SegmentedControl
        options={[
          { value: 'bins', label: t('bins:title') },
          { value: 'details', label: t('dispatch_details') },
        ]}
        value={tab}
        onChange={handleChangeTab}
      />
      {tab === 'bins' ? (
        <Button
          isCompact
          variant="soft"
          icon="search"
          label={t('scanning:add_by_code')}
          onPress={() =>
            navigation.navigate('AddByCode', { batchId: batch.id })
          }
        />
      ) : (
        <DispatchForm
          batch={batch}
          form={form}
          hasReviewed={hasReviewed}
          requestedField={requestedField}
        />
      )}
    </ScreenLayout>
  );
};

export default BatchBuilder;
