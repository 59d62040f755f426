import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useBatchActions } from '../../hooks/batchHooks';
import { playVibration } from '../../utils/vibration';
import { getLoadedCountText, getOutcomeTitle } from '../common/binText';
import { getFailureMessage } from '../common/useFailureToast';
import { useScanSession } from '../common/useScanSession';
import { useUnknownTagPrompt } from '../common/useUnknownTagPrompt';
import { useAddBin } from './useAddBin';

const getVibration = ({ outcome }) =>
  outcome === 'added' || outcome === 'repeated' ? outcome : 'refused';

const waitForFocus = navigation =>
  new Promise(resolve => {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      resolve();
    });
  });

/**
 * Adds every scanned bin to `batch` while the screen is focused.
 * @param {object} batch A draft.
 * @param {string} [registeredBinId] A bin that was just registered into the draft.
 */
export const useContinuousScan = (batch, registeredBinId) => {
  const { t } = useTranslation('scanning');
  const navigation = useNavigation();
  const { addBin, promptToMove } = useAddBin(batch);
  const { removeBinFromBatch } = useBatchActions();
  const promptToRegister = useUnknownTagPrompt();
  const [lastResult, setLastResult] = useState(null);
  const [lastAddition, setLastAddition] = useState(null);

  useEffect(() => {
    setLastResult(null);
    setLastAddition(registeredBinId ? { binId: registeredBinId } : null);
  }, [registeredBinId]);

  const getResultTitle = result =>
    result.isSuccess
      ? getOutcomeTitle(t, result)
      : getFailureMessage(t, result.error);

  const reportResult = result => {
    playVibration(getVibration(result));
    AccessibilityInfo.announceForAccessibility(
      `${getResultTitle(result)}. ${getLoadedCountText(t, result.binCount ?? batch.binCount)}`,
    );
    setLastResult(result);
    if (result.outcome === 'added') {
      setLastAddition({
        binId: result.bin.id,
        sourceBatchId: result.sourceBatch?.id,
      });
    }
  };

  const resolveUnknownTag = async (tagId, result) => {
    const { bin, isRegistering } = await promptToRegister({
      tagId,
      batchId: batch.id,
    });
    if (bin) {
      await handleTag(tagId);
    } else if (isRegistering) {
      // Tags that were already read stay queued until the registration ends.
      await waitForFocus(navigation);
    } else {
      reportResult(result);
    }
  };

  const handleTag = async tagId => {
    const result = await addBin({ tagId });
    if (!['inOtherDraft', 'unknownTag'].includes(result.outcome)) {
      reportResult(result);
      return;
    }
    // The reader stops for a question, because the iOS NFC sheet takes every touch.
    playVibration('paused');
    await scanner.stopScanning();
    if (result.outcome === 'inOtherDraft') {
      reportResult(await promptToMove(result));
    } else {
      await resolveUnknownTag(tagId, result);
    }
    scanner.startScanning();
  };

  const resultTitle = lastResult && getResultTitle(lastResult);
  const scanner = useScanSession({
    isActive: true,
    message: `${getLoadedCountText(t, batch.binCount)}\n${resultTitle ?? t('ready.message')}`,
    onTag: handleTag,
  });

  const undoLastAddition = async () => {
    setLastResult(null);
    await removeBinFromBatch({ batchId: batch.id, ...lastAddition });
  };

  return {
    scanner,
    lastResult,
    resultTitle,
    lastAddedBin: batch.bins.find(bin => bin.id === lastAddition?.binId),
    undoLastAddition,
  };
};
