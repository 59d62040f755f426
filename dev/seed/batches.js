const MARCHES = {
  haulierName: 'Marches Haulage',
  vehicleReg: 'VX24 KLM',
  driverName: 'Owen Hale',
};
const TEME = {
  haulierName: 'Teme Freight',
  vehicleReg: 'WR72 HTD',
  driverName: 'Carys Lloyd',
};
const PARRY = {
  haulierName: 'J. Parry & Sons',
  vehicleReg: 'CN23 BXE',
  driverName: 'Huw Parry',
};

export const REJECT_REASON =
  'Two listed bins were not on the lorry. Remove B-000141 and B-000152, then submit again.';

const BATCH_ROWS = [
  // daysAgo, startHour, firstBinNumber, binCount, outcome, haulage, notes
  [6, 9.3, 1, 42, 'returned', MARCHES, 'First pick of Ben Gairn.'],
  [5, 8.1, 43, 26, 'returned', PARRY, ''],
  [5, 13.4, 69, 30, 'returned', TEME, 'Stopped early for rain.'],
  [3, 8.6, 99, 20, 'returned', PARRY, ''],
  [3, 12.9, 119, 28, 'returned', TEME, 'Brook Meadow, Ben Hope.'],
  [2, 7.8, 147, 46, 'returned', TEME, ''],
  [2, 13.2, 1, 50, 'returned', MARCHES, 'Long Acre, rows 1 to 24.'],
  [1, 7.6, 53, 60, 'partlyReturned', MARCHES, 'Long Acre, rows 25 to 52.'],
  [1, 13.2, 131, 44, 'rejected', TEME, 'Quarry Bank, Ben Starav.'],
  [0, 10.3, 1, 52, 'submitted', TEME, 'Quarry Bank, last rows.'],
  [0, 12.2, 178, 14, 'refused', PARRY, ''],
  [0, 12.8, 192, 38, 'draft', MARCHES, 'Top Field, picked this morning.'],
];

/** The mid-harvest farm's batches, oldest first. */
export const SEED_BATCHES = BATCH_ROWS.map(
  (
    [daysAgo, startHour, firstBinNumber, binCount, outcome, haulage, notes],
    index,
  ) => ({
    localNumber: index + 1,
    daysAgo,
    startHour,
    firstBinNumber,
    binCount,
    outcome,
    details: { ...haulage, notes },
  }),
);
