import { validateSubmission } from './submission';

const createBins = binCount => Array.from({ length: binCount }, () => ({}));

const VALID_BATCH = {
  bins: createBins(1),
  fruitDispatchNumber: 'FD-001',
  haulierName: 'AB',
  vehicleReg: 'V1',
  driverName: '',
  notes: '',
};

test('accepts the shortest valid values', () => {
  expect(validateSubmission(VALID_BATCH, null)).toEqual([]);
});

test('accepts the longest valid values', () => {
  const batch = {
    ...VALID_BATCH,
    bins: createBins(60),
    fruitDispatchNumber: 'F'.repeat(12),
    haulierName: 'H'.repeat(80),
    vehicleReg: 'V'.repeat(12),
  };

  expect(validateSubmission(batch, null)).toEqual([]);
});

test.each([
  [0, 'no_bins'],
  [61, 'too_many_bins'],
])('reports %i bins as %s', (binCount, reason) => {
  const batch = { ...VALID_BATCH, bins: createBins(binCount) };

  expect(validateSubmission(batch, null)).toEqual([{ field: 'bins', reason }]);
});

test.each([
  ['fruitDispatchNumber', '', 'required'],
  ['fruitDispatchNumber', 'FD-99', 'invalid_format'],
  ['fruitDispatchNumber', 'FD 27 04', 'invalid_format'],
  ['haulierName', '  ', 'required'],
  ['haulierName', 'A', 'invalid_format'],
  ['vehicleReg', '', 'required'],
  ['vehicleReg', 'V', 'invalid_format'],
])('reports the %s %j as %s', (field, value, reason) => {
  expect(validateSubmission({ ...VALID_BATCH, [field]: value }, null)).toEqual([
    { field, reason },
  ]);
});
