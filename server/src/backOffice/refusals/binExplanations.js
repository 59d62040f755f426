const DISPATCHED_BIN_EXPLANATIONS = {
  submitted: {
    cause: 'It is on another load, which is awaiting a decision.',
    remedy:
      'Accept that batch and return its bins. If this bin was not on that lorry, reject that batch so the farm can reopen it.',
  },
  accepted: {
    cause: 'It has not been returned from its last load.',
    remedy: 'Return it to this farm.',
  },
  rejected: {
    cause: 'It is still in a rejected batch.',
    remedy: 'Ask the farm to reopen that batch, which frees its bins.',
  },
};
const UNREGISTERED_BIN_EXPLANATION = {
  cause: 'The server has no registration for it.',
  remedy: 'Ask the farm to open Sync details and retry the bin.',
};
const RETIRED_BIN_EXPLANATION = {
  cause: 'It has been deleted, retired or moved to another farm.',
  remedy:
    'If it is on the lorry, ask the farm to scan it into the batch again. Otherwise they submit without it.',
};
const AVAILABLE_BIN_EXPLANATION = {
  cause: 'It became available only after the farm confirmed the batch.',
  remedy: 'Nothing more is needed for this bin.',
};

function explainTagConflict({ farmId, bins, isOpen }) {
  if (bins.length === 0) {
    return {
      cause: 'Its registration was refused, but its tags are free now.',
      remedy: UNREGISTERED_BIN_EXPLANATION.remedy,
    };
  }
  if (bins.length === 1 && bins[0].farmId === farmId) {
    return {
      cause: `Its registration was refused: this farm already has it as ${bins[0].code}.`,
      remedy:
        'Ask the farm to sync, open the batch and tap “Use the existing bins”.',
    };
  }
  const holders = bins
    .map(bin => `${bin.code} of ${bin.farmName}`)
    .join(' and ');
  return {
    cause: `Its registration was refused: it shares a tag with ${holders}.`,
    remedy: isOpen
      ? 'Resolve the tag conflict.'
      : 'The tag conflict is closed. Ask the farm to remove the bin from the batch, or to retry it, which opens a new conflict.',
  };
}

/**
 * Explains a bin that stopped a submit, from its current state.
 * @param {{bin?: object, tagConflict?: object}} line `bin` is absent if it was never registered.
 * @returns {{cause: string, remedy: string}}
 */
export function explainUnavailableBin({ bin, tagConflict }) {
  if (!bin) {
    return tagConflict
      ? explainTagConflict(tagConflict)
      : UNREGISTERED_BIN_EXPLANATION;
  }
  if (bin.status === 'dispatched') {
    return DISPATCHED_BIN_EXPLANATIONS[bin.batchStatus];
  }
  return bin.status === 'retired'
    ? RETIRED_BIN_EXPLANATION
    : AVAILABLE_BIN_EXPLANATION;
}
