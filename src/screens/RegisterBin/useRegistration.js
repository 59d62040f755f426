import { useState } from 'react';
import { useBinActions } from '../../hooks/binHooks';
import { playVibration } from '../../utils/vibration';

export const STEPS = ['type', 'tags', 'notes'];

/**
 * Holds the step and the scanned tags of a registration.
 * `refusedTag` is the last scan, if it was refused: `{tagId, existingBin}`, with
 * no `existingBin` when it repeats Tag A.
 * @param {{step: string, tagA: string|null}} initialValues
 */
export const useRegistration = initialValues => {
  const { lookUpTag } = useBinActions();
  const [state, setState] = useState({
    ...initialValues,
    tagB: null,
    refusedTag: null,
  });
  const { step, tagA, tagB, refusedTag } = state;
  const isAwaitingTag = step === 'tags' && !tagB && !refusedTag?.existingBin;
  const updateState = changes =>
    setState(current => ({ ...current, refusedTag: null, ...changes }));

  const handleTag = async tagId => {
    if (!isAwaitingTag) {
      return;
    }
    const { isSuccess, bin: existingBin } = await lookUpTag({ tagId });
    const isAccepted = isSuccess && !existingBin && tagId !== tagA;
    playVibration(isAccepted ? 'added' : 'refused');
    if (isAccepted) {
      updateState(tagA ? { tagB: tagId, step: 'notes' } : { tagA: tagId });
    } else if (isSuccess) {
      updateState({ refusedTag: { tagId, existingBin } });
    }
  };

  return {
    step,
    tagA,
    tagB,
    refusedTag,
    isAwaitingTag,
    nextLetter: tagA ? 'B' : 'A',
    handleTag,
    changeType: () => updateState({ step: 'type' }),
    goToNextStep: () => updateState({ step: tagB ? 'notes' : 'tags' }),
    dismissRefusedTag: () => updateState({}),
    clearLastTag: () => updateState(tagB ? { tagB: null } : { tagA: null }),
    goToPreviousStep: () =>
      updateState({ step: STEPS[STEPS.indexOf(step) - 1] }),
  };
};
