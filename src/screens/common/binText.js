import { MAX_BINS_PER_BATCH } from '../../domain/submission';

/** Returns, for example, "38 of 60 bins". */
export const getLoadedCountText = (t, binCount) =>
  `${binCount} ${t('common:of_bin_count', { count: MAX_BINS_PER_BATCH })}`;

/** Returns a bin's code, or its Tag A while it has no code. */
export const getBinName = bin => bin.code ?? bin.tagA;

/** Like `getBinName`, and says that the code is pending. */
export const getDocketBinName = (t, bin) =>
  bin.code ?? `${bin.tagA} (${t('common:pending_code')})`;

/** Describes where a bin is now, for example "Batch 12 · Submitted". */
export const getBinLocation = (t, bin) => {
  if (bin.deleted) {
    return t('bins:location.deleted');
  }
  if (!bin.batchId) {
    return t('bins:location.none');
  }
  if (bin.batchNumber === null) {
    return t('bins:location.unknown');
  }
  const batchName = t('common:batch_name', { number: bin.batchNumber });
  return `${batchName} · ${t(`common:batch_status.${bin.batchStatus}`)}`;
};

const OUTCOME_KEYS = {
  added: 'scanning:outcome.added',
  repeated: 'scanning:outcome.repeated',
  dispatched: 'scanning:outcome.dispatched',
  batchFull: 'scanning:outcome.batch_full',
  inOtherDraft: 'scanning:outcome.in_other_draft',
  unknownTag: 'scanning:outcome.unknown_tag',
};

/** Summarises a result of `addBinToBatch` in one line. */
export const getOutcomeTitle = (t, { outcome, bin, sourceBatch }) =>
  t(OUTCOME_KEYS[outcome], {
    bin: bin && getBinName(bin),
    number: sourceBatch?.localNumber,
  });
