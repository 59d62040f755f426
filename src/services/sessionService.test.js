import { setUpDevice, setUpTwoDevices } from '../../test/support/scenarios';
import { DAY_MS, HOUR_MS } from '../../test/support/testClock';
import {
  FARM,
  holdNextResponse,
  OTHER_FARM,
} from '../../test/support/testServer';
import { eraseLocalData } from './lifecycleService';
import { renewSession, saveLanguage } from './sessionService';

const setUpExpiredSession = async () => {
  const scenario = await setUpDevice();
  await scenario.device.registerBin();
  scenario.api.expireTokens();
  await scenario.device.syncNow();
  return scenario;
};

describe('signing in', () => {
  test('accepts a capitalised username with a trailing space', async () => {
    const { device } = await setUpDevice({ account: null });

    await device.signIn({
      ...FARM.grower,
      username: `${FARM.grower.username.toUpperCase()} `,
    });

    expect(device.getSession().status).toBe('signedIn');
  });

  test('does not alter the password', async () => {
    const { device } = await setUpDevice({ account: null });

    const attempt = device.signIn({
      ...FARM.grower,
      password: `${FARM.grower.password} `,
    });

    await expect(attempt).rejects.toMatchObject({ status: 401 });
  });

  test("never puts another account's token over stored data", async () => {
    const { device } = await setUpDevice();

    await expect(device.signIn(OTHER_FARM.grower)).rejects.toMatchObject({
      reason: 'different_account',
    });
  });
});

describe('an expired session', () => {
  test('still opens offline', async () => {
    const { clock, device } = await setUpDevice();
    await device.setConnected(false);
    await device.stop();
    await clock.advance(60 * DAY_MS);

    await device.start();

    expect(device.getSession().status).toBe('signedIn');
  });

  test('asks for the password and keeps the queue', async () => {
    const { device } = await setUpExpiredSession();

    expect(device.getSyncStatus()).toMatchObject({
      isPasswordRequested: true,
      pendingCount: 1,
      attemptCount: 0,
    });
  });

  test('pauses the queue', async () => {
    const { api, clock } = await setUpExpiredSession();
    jest.spyOn(api, 'pushOperations');

    await clock.advance(HOUR_MS);

    expect(api.pushOperations).not.toHaveBeenCalled();
  });

  test('sends the rest of the queue after a refusal, a restart and the password', async () => {
    const { api, device, otherDevice } = await setUpTwoDevices();
    const { tagA } = await otherDevice.registerBin();
    await otherDevice.syncNow();
    const firstBin = await device.registerBin();
    const refusedBin = await device.registerBin({ tagA });
    await device.syncNow();
    const laterBins = await device.registerBins(4);
    api.expireTokens();
    await device.restart();

    await renewSession(device.runtime, FARM.grower);
    await device.waitUntilIdle();

    const serverBinIds = api.listBins(FARM.id).map(({ id }) => id);
    expect(serverBinIds).toEqual(
      expect.arrayContaining([firstBin, ...laterBins].map(({ id }) => id)),
    );
    expect(await device.listQueueEntries()).toMatchObject([
      { id: refusedBin.id, operations: [{ lastError: 'duplicate_tag' }] },
    ]);
  });
});

describe.each(['pushOperations', 'getChanges'])(
  'after signing out during %s',
  method => {
    const switchFarmDuringRequest = async () => {
      const scenario = await setUpDevice();
      const { api, device } = scenario;
      await device.registerBin();
      const heldResponse = holdNextResponse(api, method);
      device.syncNow();
      const deliverResponse = await heldResponse;
      await device.registerBin();
      const signOut = eraseLocalData(device.runtime);
      deliverResponse();
      await signOut;
      await device.signIn(OTHER_FARM.grower);
      return scenario;
    };

    test('the next farm sees nothing of the first', async () => {
      const { device } = await switchFarmDuringRequest();

      expect(await device.listBins()).toEqual([]);
    });

    test("the first farm's queue is not sent for the next farm", async () => {
      const { api } = await switchFarmDuringRequest();

      expect(api.listBins(OTHER_FARM.id)).toEqual([]);
    });
  },
);

test('the language outlasts a sign-out and a restart', async () => {
  const { device } = await setUpDevice();
  await saveLanguage(device.runtime, { language: 'pl' });

  await eraseLocalData(device.runtime);
  await device.restart();

  expect(device.getSession().language).toBe('pl');
});
