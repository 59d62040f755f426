import { useState } from 'react';
import { useBinActions } from '../../hooks/binHooks';
import { playVibration } from '../../utils/vibration';

export const STEPS = ['type', 'tags', 'notes'];

const getStep = (isTypeConfirmed, tagB) => {
  if (!isTypeConfirmed) {
    return 'type';
  }
  return tagB ? 'notes' : 'tags';
};

/**
 * Holds the step and the scanned tags of a registration.
 * `refusedTag` is the last scan, if it was refused: `{tagId, existingBin}`, with
 * no `existingBin` when it repeats Tag A.
 * @param {{isTypeConfirmed: boolean, tagA: string|null}} initialValues
 */
export const useRegistration = initialValues => {
  const { lookUpTag } = useBinActions();
  const [state, setState] = useState({
    ...initialValues,
    tagB: null,
    refusedTag: null,
  });
  const { isTypeConfirmed, tagA, tagB, refusedTag } = state;
  const step = getStep(isTypeConfirmed, tagB);
  const isAwaitingTag = step === 'tags' && !refusedTag?.existingBin;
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
      updateState(tagA ? { tagB: tagId } : { tagA: tagId });
    } else if (isSuccess) {
      updateState({ refusedTag: { tagId, existingBin } });
    }
  };

  const changeType = () => updateState({ isTypeConfirmed: false });

  return {
    step,
    tagA,
    tagB,
    refusedTag,
    isAwaitingTag,
    nextLetter: tagA ? 'B' : 'A',
    handleTag,
    changeType,
    confirmType: () => updateState({ isTypeConfirmed: true }),
    dismissRefusedTag: () => updateState({}),
    clearTagA: () => updateState({ tagA: null }),
    returnToPreviousStep: () =>
      step === 'notes' ? updateState({ tagB: null }) : changeType(),
  };
};
