import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  HintLine,
  NfcUnsupportedView,
  ScreenHeader,
  ScreenLayout,
  useToast,
} from '../../components';
import { useBinActions } from '../../hooks/binHooks';
import BinTypePicker from '../common/BinTypePicker';
import { useDiscardPrompt } from '../common/useDiscardPrompt';
import { useScanSession } from '../common/useScanSession';
import DuplicateTagStep from './DuplicateTagStep';
import NotesStep from './NotesStep';
import RegistrationHeader from './RegistrationHeader';
import ScanStep from './ScanStep';
import { useRegistration } from './useRegistration';

/** The three steps of a registration. `presets` are the route params of RegisterBinScreen. */
const RegistrationForm = ({ binTypeOptions, presets }) => {
  const { t } = useTranslation('registerBin');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { registerBin } = useBinActions();
  const promptToDiscard = useDiscardPrompt();
  const [chosenBinTypeId, setChosenBinTypeId] = useState(presets.binTypeId);
  const [notes, setNotes] = useState('');
  const registration = useRegistration({
    step: presets.binTypeId ? 'tags' : 'type',
    tagA: presets.tagA ?? null,
  });
  const { tagA, tagB, refusedTag, nextLetter } = registration;
  const hasInput = Boolean(tagA || notes);

  const binTypeId = chosenBinTypeId ?? binTypeOptions.lastBinTypeId;
  const binType = binTypeOptions.binTypes.find(({ id }) => id === binTypeId);
  // A sync can deactivate the chosen type at any step.
  const step = binType ? registration.step : 'type';

  const scanner = useScanSession({
    isActive: step === 'tags' && registration.isAwaitingTag,
    message: refusedTag
      ? t('equal_tags.title')
      : t('scan.title', { letter: nextLetter }),
    onTag: registration.handleTag,
  });

  // Back returns to the previous step. Close and the iOS swipe ask before discarding input.
  usePreventRemove(
    step !== 'type' || hasInput,
    async ({ data: { action } }) => {
      if (action.type === 'GO_BACK' && step !== 'type') {
        registration.goToPreviousStep();
      } else if (['GO_BACK', 'POP'].includes(action.type) && hasInput) {
        await promptToDiscard(action);
      } else {
        navigation.dispatch(action);
      }
    },
  );

  const handleSave = async () => {
    if (!navigation.isFocused()) {
      return;
    }
    const { batchId } = presets;
    const { isSuccess, binId, isAddedToBatch } = await registerBin({
      binTypeId,
      tagA,
      tagB,
      notes,
      batchId,
    });
    if (isAddedToBatch) {
      navigation.popTo('ScanBins', { batchId, registeredBinId: binId });
    } else if (isSuccess) {
      navigation.replace('BinDetail', { binId, isNew: true });
      if (batchId) {
        showToast({ tone: 'warning', message: t('not_added') });
      }
    }
  };

  if (scanner.availability === 'unsupported') {
    return (
      <ScreenLayout
        header={
          <ScreenHeader
            title={t('common:action.register_bin')}
            onBack={navigation.pop}
          />
        }
      >
        <NfcUnsupportedView />
      </ScreenLayout>
    );
  }

  const header = <RegistrationHeader step={step} binTypeName={binType?.name} />;

  if (step === 'type') {
    return (
      <ScreenLayout
        header={header}
        footer={
          <Button
            label={t(tagB ? 'type.next_notes' : 'type.next_tags')}
            isDisabled={!binType}
            onPress={registration.goToNextStep}
          />
        }
      >
        <BinTypePicker
          options={binTypeOptions}
          value={binTypeId}
          onChange={setChosenBinTypeId}
        />
        <HintLine icon="information-circle-outline" message={t('type.hint')} />
      </ScreenLayout>
    );
  }
  if (step === 'notes') {
    return (
      <NotesStep
        header={header}
        registration={registration}
        binTypeName={binType.name}
        notes={notes}
        onChangeNotes={setNotes}
        onSave={handleSave}
      />
    );
  }
  return refusedTag?.existingBin ? (
    <DuplicateTagStep header={header} registration={registration} />
  ) : (
    <ScanStep header={header} registration={registration} scanner={scanner} />
  );
};

export default RegistrationForm;
