import fc from 'fast-check';

/**
 * One random action. Its indexes select among whatever the device shows when
 * the step runs, so any sublist of a scenario is also a scenario.
 * @typedef {object} Step
 * @property {string} name An export of a module in `steps/`.
 * @property {number} deviceIndex
 * @property {number} binIndex
 * @property {number} batchIndex
 * @property {number} valueIndex 0 to 99.
 * @property {number} hopCount
 * @property {boolean} isVariant
 */

export const DEVICES = [
  { farmIndex: 0, role: 'grower', weight: 5 },
  { farmIndex: 0, role: 'logistics', weight: 5 },
  { farmIndex: 0, role: 'harvester', weight: 2 },
  { farmIndex: 1, role: 'grower', weight: 1 },
  { farmIndex: 1, role: 'logistics', weight: 1 },
];

const STEP_WEIGHTS = {
  syncFully: 40,
  syncPartly: 14,
  interruptSync: 12,
  registerBin: 18,
  editBin: 6,
  deleteBin: 4,
  scanBin: 22,
  undoScan: 4,
  removeBin: 8,
  createBatch: 5,
  editBatch: 8,
  deleteBatch: 5,
  submitBatch: 22,
  reopenBatch: 24,
  retryChanges: 10,
  discardChanges: 4,
  replaceDuplicates: 10,
  acceptBatch: 10,
  rejectBatch: 14,
  returnBins: 20,
  retireBin: 1,
  expireTokens: 2,
  changeRole: 1,
  refusePush: 3,
  disconnectDevice: 6,
  connectDevice: 12,
  restartApp: 4,
  switchAccount: 1,
  failCommit: 2,
  skewClock: 4,
  advanceTime: 2,
};
const KILL_SERVER_WEIGHT = 4;
const MAX_STEP_COUNT = 200;

const createWeightedArbitrary = entries =>
  fc.constantFrom(
    ...entries.flatMap(([value, weight]) => Array(weight).fill(value)),
  );

/** Creates the arbitrary list of steps. `killServer` needs a server process. */
export const createScenarioArbitrary = ({ hasServerProcess }) =>
  fc.array(
    fc.noShrink(
      fc.record(
        {
          name: createWeightedArbitrary([
            ...Object.entries(STEP_WEIGHTS),
            ['killServer', hasServerProcess ? KILL_SERVER_WEIGHT : 0],
          ]),
          deviceIndex: createWeightedArbitrary(
            DEVICES.map(({ weight }, index) => [index, weight]),
          ),
          binIndex: fc.nat(99),
          batchIndex: fc.nat(99),
          valueIndex: fc.nat(99),
          hopCount: fc.nat(4),
          isVariant: fc.boolean(),
        },
        { noNullPrototype: true },
      ),
    ),
    { maxLength: MAX_STEP_COUNT, size: 'max' },
  );

/** Gives the first farm three bins and two drafts that all its devices know. */
export const INITIAL_STEPS = [
  ...[0, 2, 4].map(tagIndex => ({
    name: 'registerBin',
    deviceIndex: 0,
    binIndex: tagIndex,
    valueIndex: tagIndex + 1,
  })),
  { name: 'createBatch', deviceIndex: 0 },
  { name: 'createBatch', deviceIndex: 0 },
  ...DEVICES.map((_, deviceIndex) => ({ name: 'syncFully', deviceIndex })),
];
