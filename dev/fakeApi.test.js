import { v4 as createUuid } from 'uuid';
import { systemClock } from '../src/utils/systemClock';
import { createFakeApi } from './fakeApi';
import { createFakeConnectivity, requireConnection } from './fakeConnectivity';
import { createSeededState } from './fakeServer/seededState';
import { SEED_BINS } from './seed/bins';
import { EMPTY_FARM, HARVEST_FARM, SEED_REFERENCE } from './seed/reference';
import { createOperation } from './seed/steps';

jest.useFakeTimers();

const createRegistration = binIndex => {
  const { id, ...fields } = SEED_BINS[binIndex];
  const updatedAt = new Date().toISOString();
  return createOperation('bin', createUuid(), { ...fields, updatedAt });
};

const createSignedInApi = async options => {
  const api = createFakeApi({
    ...SEED_REFERENCE,
    clock: systemClock,
    ...options,
  });
  return { api, session: await api.login(HARVEST_FARM.grower) };
};

describe('sessions', () => {
  test('refuses a wrong password with 401', async () => {
    const { api } = await createSignedInApi();

    const request = api.login({ ...HARVEST_FARM.grower, password: 'wrong' });

    await expect(request).rejects.toMatchObject({ kind: 'http', status: 401 });
  });

  test.each([
    ['its lifetime', () => jest.advanceTimersByTime(1000)],
    ['expireTokens', api => api.expireTokens()],
  ])('refuses a token after %s', async (_, expireToken) => {
    const { api, session } = await createSignedInApi({ tokenLifetimeMs: 1000 });

    expireToken(api);

    await expect(api.getReference(session)).rejects.toMatchObject({
      status: 401,
    });
  });
});

describe('sync', () => {
  test('returns the same code for a replayed registration', async () => {
    const { api, session } = await createSignedInApi();
    const operations = [createRegistration(0)];
    await api.pushOperations(operations, session);

    const results = await api.pushOperations(operations, session);

    expect(results).toMatchObject([{ status: 'ok', code: 'B-000001' }]);
  });

  test('refuses a tag that another farm registered', async () => {
    const { api, session } = await createSignedInApi();
    await api.pushOperations([createRegistration(0)], session);
    const otherSession = await api.login(EMPTY_FARM.grower);

    const results = await api.pushOperations(
      [createRegistration(0)],
      otherSession,
    );

    expect(results).toMatchObject([{ reason: 'duplicate_tag', record: null }]);
  });

  test('pages changes without splitting a request', async () => {
    const { api, session } = await createSignedInApi({ pageSize: 1 });
    await api.pushOperations([0, 1].map(createRegistration), session);
    await api.pushOperations([createRegistration(2)], session);

    const firstPage = await api.getChanges(null, session);
    const lastPage = await api.getChanges(firstPage.nextCursor, session);

    expect([firstPage, lastPage]).toMatchObject([
      {
        bins: [{ code: 'B-000001' }, { code: 'B-000002' }],
        hasMore: true,
        remainingCount: 1,
      },
      { bins: [{ code: 'B-000003' }], hasMore: false, remainingCount: 0 },
    ]);
  });

  test('changes referenceVersion with the bin types', async () => {
    const { api, session } = await createSignedInApi();
    const previousPage = await api.getChanges(null, session);

    api.setBinTypes([]);

    const page = await api.getChanges(null, session);
    expect(page.referenceVersion).not.toBe(previousPage.referenceVersion);
  });
});

describe('processor decisions', () => {
  const createApiWithBatch = async status => {
    const { api, session } = await createSignedInApi({
      state: createSeededState(Date.now()),
    });
    const { batches, nextCursor } = await api.getChanges(null, session);
    return {
      api,
      batch: batches.find(batch => batch.status === status),
      pullChanges: () => api.getChanges(nextCursor, session),
    };
  };

  test('delivers a rejection with its reason', async () => {
    const { api, batch, pullChanges } = await createApiWithBatch('submitted');

    api.rejectBatch(batch.id, 'Overripe');

    const { batches } = await pullChanges();
    expect(batches).toMatchObject([
      { status: 'rejected', rejectReason: 'Overripe' },
    ]);
  });

  test('delivers a returned bin as registered', async () => {
    const { api, batch, pullChanges } = await createApiWithBatch('submitted');
    const [binId] = batch.binIds;
    api.acceptBatch(batch.id);

    api.returnBins(batch.id, [binId]);

    const { bins } = await pullChanges();
    expect(bins).toMatchObject([{ id: binId, status: 'registered' }]);
  });

  test('throws when asked to accept a draft', async () => {
    const { api, batch } = await createApiWithBatch('draft');

    expect(() => api.acceptBatch(batch.id)).toThrow('batch_not_submitted');
  });
});

describe('faults', () => {
  test.each([
    [false, 0],
    [true, 1],
  ])(
    'a failure with afterCommit=%s stores %i bins',
    async (afterCommit, expectedBinCount) => {
      const { api, session } = await createSignedInApi();
      api.setFailure({ kind: 'timeout', afterCommit });

      const request = api.pushOperations([createRegistration(0)], session);

      await expect(request).rejects.toMatchObject({ kind: 'timeout' });
      expect(api.listBins(HARVEST_FARM.id)).toHaveLength(expectedBinCount);
    },
  );

  test('limits a failure to its method and count', async () => {
    const { api, session } = await createSignedInApi();
    api.setFailure({ kind: 'network', method: 'getChanges', count: 1 });

    const outcomes = await Promise.allSettled([
      api.getReference(session),
      api.getChanges(null, session),
      api.getChanges(null, session),
    ]);

    expect(outcomes.map(({ status }) => status)).toEqual([
      'fulfilled',
      'rejected',
      'fulfilled',
    ]);
  });

  test.each([
    [4999, 0],
    [5000, 1],
  ])(
    'a 5000 ms delay has, after %i ms, stored %i bins',
    async (elapsedMs, expectedBinCount) => {
      const { api, session } = await createSignedInApi();
      api.setDelay(5000);

      api.pushOperations([createRegistration(0)], session);
      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(api.listBins(HARVEST_FARM.id)).toHaveLength(expectedBinCount);
    },
  );

  test('cancels a delayed request when its signal aborts', async () => {
    const { api, session } = await createSignedInApi();
    const controller = new AbortController();
    api.setDelay(5000);

    const request = api.getReference({ ...session, signal: controller.signal });
    controller.abort();

    await expect(request).rejects.toMatchObject({ kind: 'cancelled' });
  });

  test('sends no request while connectivity is off', async () => {
    const { api, session } = await createSignedInApi();
    const offlineApi = requireConnection(api, createFakeConnectivity(false));

    const request = offlineApi.pushOperations([createRegistration(0)], session);

    await expect(request).rejects.toMatchObject({ kind: 'network' });
    expect(api.listBins(HARVEST_FARM.id)).toEqual([]);
  });
});
