import { setUpDevice, setUpTwoDevices } from '../support/scenarios';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../support/testClock';
import {
  FARM,
  holdNextResponse,
  STANDARD_BIN_TYPE,
} from '../support/testServer';

const setUpPendingBin = async () => {
  const scenario = await setUpDevice();
  await scenario.device.registerBin();
  return scenario;
};

const setUpServerOutage = async () => {
  const scenario = await setUpPendingBin();
  scenario.api.setFailure({ kind: 'http', status: 503 });
  await scenario.device.syncNow();
  return scenario;
};

describe('a cycle starts', () => {
  test('2 s after the last local write', async () => {
    const { clock, device } = await setUpPendingBin();

    await clock.advance(2 * SECOND_MS);

    expect(device.getBadgeStatus()).toBe('synced');
  });

  test('when connectivity returns', async () => {
    const { device } = await setUpPendingBin();
    await device.setConnected(false);

    await device.setConnected(true);

    expect(device.getBadgeStatus()).toBe('synced');
  });

  test('when the app comes to the foreground', async () => {
    const { device } = await setUpPendingBin();

    await device.runtime.syncScheduler.handleForeground();

    expect(device.getBadgeStatus()).toBe('synced');
  });

  test('at launch', async () => {
    const { api, device } = await setUpPendingBin();

    await device.restart();

    expect(api.listBins(FARM.id)).toHaveLength(1);
  });

  test('every 15 minutes', async () => {
    const { clock, device, otherDevice } = await setUpTwoDevices();
    await otherDevice.registerBin();

    await clock.advance(15 * MINUTE_MS);

    expect(await device.listBins()).toHaveLength(1);
  });

  test('once more for any number of triggers during a cycle', async () => {
    const { api, device } = await setUpDevice();
    const getChangesSpy = jest.spyOn(api, 'getChanges');
    const heldResponse = holdNextResponse(api, 'getChanges');
    device.syncNow();
    const deliverResponse = await heldResponse;

    const cycles = [device.syncNow(), device.syncNow(), device.syncNow()];
    deliverResponse();
    await Promise.all(cycles);

    expect(getChangesSpy).toHaveBeenCalledTimes(2);
  });
});

describe('while the device reports no connection', () => {
  test('no attempt is counted', async () => {
    const { clock, device } = await setUpPendingBin();
    await device.setConnected(false);

    await clock.advance(3 * HOUR_MS);

    expect(device.getSyncStatus().attemptCount).toBe(0);
  });

  test('Sync now still makes an attempt', async () => {
    const { device } = await setUpPendingBin();
    await device.setConnected(false);

    await device.syncNow();

    expect(device.getSyncStatus().attemptCount).toBe(1);
  });
});

describe('while the server is down', () => {
  test.each([
    [29, 1],
    [30, 2],
    [149, 2],
    [150, 3],
    [749, 3],
    [750, 4],
    [1350, 5],
  ])(
    '%i s after the first failure there have been %i attempts',
    async (elapsedSeconds, attemptCount) => {
      const { clock, device } = await setUpServerOutage();

      await clock.advance(elapsedSeconds * SECOND_MS);

      expect(device.getSyncStatus().attemptCount).toBe(attemptCount);
    },
  );

  test('the time of the next attempt is published', async () => {
    const { clock, device } = await setUpServerOutage();

    expect(Date.parse(device.getSyncStatus().nextAttemptAt)).toBe(
      clock.now() + 30 * SECOND_MS,
    );
  });

  test('a local write does not shorten the retry delay', async () => {
    const { clock, device } = await setUpServerOutage();

    await device.registerBin();
    await clock.advance(10 * SECOND_MS);

    expect(device.getSyncStatus().attemptCount).toBe(1);
  });

  test('the badge shows Error after three hours', async () => {
    const { clock, device } = await setUpServerOutage();

    await clock.advance(3 * HOUR_MS);

    expect(device.getBadgeStatus()).toBe('error');
  });

  test('the queue drains unaided when the outage ends after three hours', async () => {
    const { api, clock, device } = await setUpServerOutage();
    await clock.advance(3 * HOUR_MS);

    api.setFailure(null);
    await clock.advance(15 * MINUTE_MS);

    expect(device.getBadgeStatus()).toBe('synced');
  });
});

describe('reference data', () => {
  test('is downloaded when it has changed', async () => {
    const { api, device } = await setUpDevice({ binCount: 1 });
    api.setBinTypes([{ ...STANDARD_BIN_TYPE, name: 'Renamed 300 kg' }]);

    await device.syncNow();

    expect(await device.listBins()).toMatchObject([
      { binTypeName: 'Renamed 300 kg' },
    ]);
  });

  test('is not requested while it is unchanged', async () => {
    const { api, device } = await setUpDevice();
    jest.spyOn(api, 'getReference');

    await device.syncNow();

    expect(api.getReference).not.toHaveBeenCalled();
  });
});
