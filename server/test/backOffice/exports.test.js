import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useTestServer } from '../support/testServer.js';
import { createOfficeClient, signInStaff } from './officeClient.js';
import {
  setSubmissionTime,
  setUpFarm,
  setUpLoad,
  submitLoad,
} from './scenarios.js';

const server = useTestServer({ PROCESSOR_TIME_ZONE: 'Europe/Warsaw' });

// The values in these tests hold no comma or line break.
function getColumn({ html: csv }, header) {
  const [headers, ...rows] = csv
    .trim()
    .split('\r\n')
    .map(line => line.replaceAll('"', '').split(','));
  return rows.map(cells => cells[headers.indexOf(header)]);
}

async function exportLoad(details) {
  const { office, bins } = await setUpLoad(server, details);
  return office.open('/trace/trips.csv', { q: bins[0].code });
}

function exportDay(office, date) {
  return office.open('/trace/dispatches.csv', { from: date, to: date });
}

test("exports a bin's trace without the rest of the load", async () => {
  const { office, bins } = await setUpLoad(server);

  const download = await office.open('/trace/trips.csv', { q: bins[1].tagA });

  assert.deepEqual(getColumn(download, 'Bin code'), [bins[1].code]);
});

test("exports every bin of a dispatch number's trace", async () => {
  const { office, batch, bins } = await setUpLoad(server);

  const download = await office.open('/trace/trips.csv', {
    q: batch.fruitDispatchNumber,
  });

  assert.deepEqual(
    getColumn(download, 'Bin code'),
    bins.map(bin => bin.code),
  );
});

test('marks the file as UTF-8 for Excel', async () => {
  const download = await exportLoad({
    haulierName: 'Łukasz Wiśniewski',
    driverName: 'Ștefan Țurcanu',
  });

  assert.match(
    download.html,
    /^\uFEFF.*"Łukasz Wiśniewski".*"Ștefan Țurcanu"/s,
  );
});

for (const formula of ['=1+1', '+1+1', '-1+1', '@SUM(A1)']) {
  test(`escapes the formula ${formula}`, async () => {
    const download = await exportLoad({ haulierName: formula });

    assert.deepEqual(getColumn(download, 'Haulier'), [`'${formula}`]);
  });
}

for (const fruitDispatchNumber of ['004120', '12-07-27', '0412E34']) {
  test(`keeps a spreadsheet from converting ${fruitDispatchNumber}`, async () => {
    const download = await exportLoad({ fruitDispatchNumber });

    assert.deepEqual(getColumn(download, 'Dispatch number'), [
      `'${fruitDispatchNumber}`,
    ]);
  });
}

test("exports whole days in the processor's time zone", async () => {
  const { office, farm } = await setUpFarm(server);
  for (const confirmedAt of [
    '2020-07-14T21:59:59Z',
    '2020-07-14T22:00:00Z',
    '2020-07-15T21:59:59Z',
    '2020-07-15T22:00:00Z',
  ]) {
    const { batch } = await submitLoad(server, farm, { binCount: 1 });
    await setSubmissionTime(server, batch, 'confirmed_at', confirmedAt);
  }

  const download = await exportDay(office, '2020-07-15');

  assert.deepEqual(getColumn(download, 'Submitted at (Europe/Warsaw)'), [
    '2020-07-15 00:00:00',
    '2020-07-15 23:59:59',
  ]);
});

test('exports each bin once across several pages of submissions', async () => {
  const { office, farm } = await setUpFarm(server);
  const bins = await farm.registerBins(30);
  for (const bin of bins) {
    await setSubmissionTime(
      server,
      await farm.submitBins([bin]),
      'confirmed_at',
      '2021-07-15T10:00Z',
    );
  }

  const download = await exportDay(office, '2021-07-15');

  assert.deepEqual(
    getColumn(download, 'Bin code'),
    bins.map(bin => bin.code),
  );
});

test('exports only the header for a day with no dispatch', async () => {
  const download = await exportDay(await signInStaff(server), '2019-01-01');

  assert.match(download.html, /^\uFEFF"Dispatch number".*"Notes"\r\n$/);
});

test('streams the export as a named attachment', async () => {
  const { headers } = await exportDay(await signInStaff(server), '2019-01-01');

  assert.equal(headers['transfer-encoding'], 'chunked');
  assert.match(
    headers['content-disposition'],
    /^attachment.*cassis-dispatches-2019-01-01-to-2019-01-01\.csv/,
  );
});

test('exports nothing to a signed-out visitor', async () => {
  const page = await exportDay(createOfficeClient(server), '2021-07-15');

  assert.equal(page.title, 'Sign in');
});
