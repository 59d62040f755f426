import { EMPTY_FARM, HARVEST_FARM } from '../seed/reference';
import { createSeededState } from './seededState';
import { listRecords } from './serverState';

const AFTERNOON = '2027-07-15T16:00';

const listSeededRecords = (localTime, farm = HARVEST_FARM) =>
  listRecords(createSeededState(Date.parse(localTime)), farm.id);

const countByStatus = records =>
  records.reduce(
    (counts, { status }) => ({
      ...counts,
      [status]: (counts[status] ?? 0) + 1,
    }),
    {},
  );

test('seeds batches in every status', () => {
  const { batches } = listSeededRecords(AFTERNOON);

  expect(countByStatus(batches)).toEqual({
    accepted: 8,
    rejected: 1,
    submitted: 1,
    draft: 2,
  });
});

test('seeds bins in every status', () => {
  const { bins } = listSeededRecords(AFTERNOON);

  expect(countByStatus(bins)).toEqual({
    registered: 72,
    inBatch: 52,
    dispatched: 108,
  });
});

test('leaves the second farm empty', () => {
  expect(listSeededRecords(AFTERNOON, EMPTY_FARM)).toEqual({
    bins: [],
    batches: [],
  });
});

test.each(['2027-07-15T00:01', '2027-07-15T09:00', '2027-07-15T23:59'])(
  'dates no record in the future at %s',
  localTime => {
    const { bins, batches } = listSeededRecords(localTime);

    const times = [...bins, ...batches].map(({ updatedAt }) =>
      Date.parse(updatedAt),
    );
    expect(Math.max(...times)).toBeLessThanOrEqual(Date.parse(localTime));
  },
);
