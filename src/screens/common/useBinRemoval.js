import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import { useBatchActions } from '../../hooks/batchHooks';
import { getBinName, getOutcomeTitle } from './binText';

/** Returns a stable function that takes a bin out of its draft and offers Undo. */
export const useBinRemoval = () => {
  const { t } = useTranslation('batchBuilder');
  const { showToast } = useToast();
  const { addBinToBatch, removeBinFromBatch } = useBatchActions();

  return useCallback(
    async bin => {
      const membership = { batchId: bin.batchId, binId: bin.id };
      const undoRemoval = async () => {
        const result = await addBinToBatch(membership);
        if (result.isSuccess && result.outcome !== 'added') {
          showToast({ tone: 'warning', message: getOutcomeTitle(t, result) });
        }
      };

      const { isSuccess } = await removeBinFromBatch(membership);
      if (isSuccess) {
        showToast({
          message: t('removed', { bin: getBinName(bin) }),
          actionLabel: t('common:action.undo'),
          onAction: undoRemoval,
        });
      }
    },
    [addBinToBatch, removeBinFromBatch, showToast, t],
  );
};
