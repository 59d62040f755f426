import { groupBy, sumBy } from '../../utils/collections';

// Codes grow past six digits, so they sort by number. Bins with no code come last.
const getCodeNumber = ({ code }) =>
  code ? Number(code.slice('B-'.length)) : Number.MAX_SAFE_INTEGER;

/** Groups a batch's bins by type, largest group first, each in code order. */
export const groupBinsByType = bins => {
  const sortedBins = [...bins].sort(
    (first, second) => getCodeNumber(first) - getCodeNumber(second),
  );
  return Array.from(
    groupBy(sortedBins, bin => bin.binTypeId),
    ([binTypeId, groupBins]) => ({
      binTypeId,
      binTypeName: groupBins[0].binTypeName,
      bins: groupBins,
      binCount: groupBins.length,
      estimatedWeightKg: sumBy(groupBins, bin => bin.capacityKg),
    }),
  ).sort((first, second) => second.binCount - first.binCount);
};
