import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { MAX_BINS_PER_BATCH } from '../../domain/submission';
import { useBatchActions } from '../../hooks/batchHooks';
import { playVibration } from '../../utils/vibration';
import { getOutcomeTitle } from '../common/binText';
import { getFailureMessage } from '../common/useFailureToast';
import { useScanSession } from '../common/useScanSession';
import { useUnknownTagPrompt } from '../common/useUnknownTagPrompt';
import { useAddBin } from './useAddBin';

const getVibration = ({ outcome }) =>
  outcome === 'added' || outcome === 'repeated' ? outcome : 'refused';

/**
 * Adds every scanned bin to `batch` while the screen is focused.
 * @param {object} batch A draft.
 * @param {string} [registeredBinId] A bin that was just registered into the draft.
 */
export const useContinuousScan = (batch, registeredBinId) => {
  const { t } = useTranslation('scanning');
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
  const getCountText = binCount =>
    `${binCount} ${t('common:of_bin_count', { count: MAX_BINS_PER_BATCH })}`;

  const reportResult = result => {
    playVibration(getVibration(result));
    AccessibilityInfo.announceForAccessibility(
      `${getResultTitle(result)}. ${getCountText(result.binCount ?? batch.binCount)}`,
    );
    setLastResult(result);
    if (result.outcome === 'added') {
      setLastAddition({
        binId: result.bin.id,
        sourceBatchId: result.sourceBatch?.id,
      });
    }
  };

  // The reader stops for each question, because the iOS NFC sheet takes every touch.
  const handleTag = async tagId => {
    const result = await addBin({ tagId });
    if (result.outcome === 'inOtherDraft') {
      playVibration('refused');
      await scanner.stopScanning();
      reportResult(await promptToMove(result));
      scanner.startScanning();
      return;
    }
    reportResult(result);
    if (result.outcome === 'unknownTag') {
      await scanner.stopScanning();
      if (!(await promptToRegister({ tagId, batchId: batch.id }))) {
        scanner.startScanning();
      }
    }
  };

  const resultTitle = lastResult && getResultTitle(lastResult);
  const scanner = useScanSession({
    isActive: true,
    message: `${getCountText(batch.binCount)}\n${resultTitle ?? t('ready.message')}`,
    onTag: handleTag,
  });

  const undoLastAddition = async () => {
    setLastResult(null);
    await removeBinFromBatch({ batchId: batch.id, ...lastAddition });
  };

  return {
    scanner,
    lastOutcome: lastResult && (lastResult.outcome ?? 'notSaved'),
    resultTitle,
    lastAddedBin: batch.bins.find(bin => bin.id === lastAddition?.binId),
    undoLastAddition,
  };
};
