import axios, { AxiosError } from 'axios';
import { createApi, REQUEST_TIMEOUT_MS } from './client';

const EMPTY_PAGE = {
  bins: [],
  batches: [],
  nextCursor: '2027-07-15T12:00:00.000Z',
};
const REQUEST_OPTIONS = { token: 'test-token' };

const createApiWithAdapter = adapter => createApi(axios.create({ adapter }));

const createApiWithResponse = (status, data) =>
  createApiWithAdapter(async config => {
    const response = { status, data, config };
    if (status >= 400) {
      throw new AxiosError(`Status ${status}`, undefined, config, {}, response);
    }
    return response;
  });

const createUnresponsiveApi = () =>
  createApiWithAdapter(
    ({ signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );

afterEach(() => jest.useRealTimers());

test('sends the bearer token', async () => {
  const adapter = jest.fn(async () => ({ status: 200, data: EMPTY_PAGE }));

  await createApiWithAdapter(adapter).getChanges(null, REQUEST_OPTIONS);

  expect(adapter.mock.calls[0][0].headers.Authorization).toBe(
    'Bearer test-token',
  );
});

test("reports the server's refusal with its status and reason", async () => {
  const api = createApiWithResponse(403, {
    reason: 'account_disabled',
    message: 'Disabled',
  });

  await expect(api.login({})).rejects.toMatchObject({
    kind: 'http',
    status: 403,
    reason: 'account_disabled',
  });
});

test.each([200, 400, 401])(
  'reports HTML with status %i as an invalid response with no status',
  async status => {
    const api = createApiWithResponse(
      status,
      '<html>Join the Wi-Fi network</html>',
    );

    await expect(api.getChanges(null, REQUEST_OPTIONS)).rejects.toMatchObject({
      kind: 'invalidResponse',
      status: undefined,
    });
  },
);

test('refuses results that do not match the pushed operations', async () => {
  const api = createApiWithResponse(200, [{ id: 'other', status: 'ok' }]);

  await expect(
    api.pushOperations([{ id: 'sent' }], REQUEST_OPTIONS),
  ).rejects.toMatchObject({ kind: 'invalidResponse' });
});

test('reports a failed connection', async () => {
  const api = createApiWithAdapter(() =>
    Promise.reject(new AxiosError('Network Error')),
  );

  await expect(api.getReference(REQUEST_OPTIONS)).rejects.toMatchObject({
    kind: 'network',
  });
});

test('times out after 20 s', async () => {
  jest.useFakeTimers();
  const failure = createUnresponsiveApi()
    .getReference(REQUEST_OPTIONS)
    .catch(error => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await failure).toMatchObject({ kind: 'timeout' });
});

test('reports an abort by the caller as cancelled', async () => {
  const controller = new AbortController();
  const request = createUnresponsiveApi().getReference({
    ...REQUEST_OPTIONS,
    signal: controller.signal,
  });

  controller.abort();

  await expect(request).rejects.toMatchObject({ kind: 'cancelled' });
});
