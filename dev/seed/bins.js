import { generateTagId } from './generateTagId.js';
import { createSeedId, SEED_REFERENCE } from './reference.js';

const BIN_COUNT = 232;
const [STANDARD, LARGE, HALF, TIMBER] = SEED_REFERENCE.binTypes;
const NOTES_BY_BIN_NUMBER = {
  17: 'Cracked corner post, repaired in May.',
  64: 'Tag B is under the rim, on the short side.',
  118: 'Use for hand-picked rows only.',
  123: 'New this season. Tag B is beside the runner.',
  176: 'Runner replaced. Check it before stacking three high.',
};

const getBinType = binNumber => {
  if (binNumber >= 61 && binNumber <= 72) {
    return TIMBER;
  }
  if (binNumber >= 115 && binNumber <= 120) {
    return HALF;
  }
  return binNumber >= 72 && binNumber % 5 === 1 ? LARGE : STANDARD;
};

const createBin = binNumber => ({
  id: createSeedId(`bin ${binNumber}`),
  binTypeId: getBinType(binNumber).id,
  tagA: generateTagId(createSeedId(`tag A ${binNumber}`)),
  tagB: generateTagId(createSeedId(`tag B ${binNumber}`)),
  notes: NOTES_BY_BIN_NUMBER[binNumber] ?? '',
});

/** The mid-harvest farm's bins in code order: index 0 is B-000001. */
export const SEED_BINS = Array.from({ length: BIN_COUNT }, (_, index) =>
  createBin(index + 1),
);
