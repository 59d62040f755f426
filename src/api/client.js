import { ApiError } from './ApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {{token: string, signal?: AbortSignal}} RequestOptions */

export const REQUEST_TIMEOUT_MS = 20_000;

const isSession = body => typeof body?.token === 'string' && Boolean(body.user);

const isReference = body =>
  Array.isArray(body?.binTypes) && Boolean(body.farm && body.user);

const isChangesPage = body =>
  Array.isArray(body?.bins) &&
  Array.isArray(body.batches) &&
  typeof body.nextCursor === 'string';

const isResultList = (body, operations) =>
  Array.isArray(body) &&
  body.length === operations.length &&
  operations.every((operation, index) => body[index]?.id === operation.id);

const toApiError = ({ response, message }) => {
  if (!response) {
    return new ApiError({ kind: 'network', message });
  }
  const { status, data } = response;
  // Without the API's error body, the status came from a proxy or a captive
  // portal and says nothing about the token or the operations.
  if (typeof data?.reason !== 'string') {
    return new ApiError({ kind: 'invalidResponse', message });
  }
  return new ApiError({
    kind: 'http',
    status,
    reason: data.reason,
    message: data.message,
  });
};

const addBearerHeader = config => {
  if (config.token) {
    config.headers.Authorization = `Bearer ${config.token}`;
  }
  return config;
};

/**
 * Creates the `api` dependency. Each method resolves to the response body or
 * rejects with an `ApiError`.
 * @param {import('axios').AxiosInstance} httpClient Has its `baseURL` set.
 */
export const createApi = httpClient => {
  httpClient.interceptors.request.use(addBearerHeader);

  // axios's own `timeout` is an idle timer on iOS, so an abort sets the deadline.
  const sendWithDeadline = async ({ signal, ...config }) => {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timerId = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) {
      abortRequest();
    }
    try {
      return await httpClient.request({ ...config, signal: controller.signal });
    } catch (error) {
      throw controller.signal.aborted
        ? new ApiError({ kind: signal?.aborted ? 'cancelled' : 'timeout' })
        : toApiError(error);
    } finally {
      clearTimeout(timerId);
      signal?.removeEventListener('abort', abortRequest);
    }
  };

  const requestBody = async (config, isExpectedBody) => {
    const { data } = await sendWithDeadline(config);
    if (!isExpectedBody(data)) {
      throw new ApiError({
        kind: 'invalidResponse',
        message: `Unexpected response body from ${config.url}`,
      });
    }
    return data;
  };

  return {
    /** @type {(credentials: Schemas['Credentials']) => Promise<Schemas['Session']>} */
    login: credentials =>
      requestBody(
        { method: 'post', url: '/auth/login', data: credentials },
        isSession,
      ),

    /** @type {(options: RequestOptions) => Promise<Schemas['Reference']>} */
    getReference: options =>
      requestBody({ ...options, url: '/sync/reference' }, isReference),

    /** @type {(operations: Schemas['SyncOp'][], options: RequestOptions) => Promise<Schemas['OperationResult'][]>} */
    pushOperations: (operations, options) =>
      requestBody(
        { ...options, method: 'post', url: '/sync/ops', data: operations },
        body => isResultList(body, operations),
      ),

    /** @type {(since: string|null, options: RequestOptions) => Promise<Schemas['ChangesPage']>} */
    getChanges: (since, options) =>
      requestBody(
        { ...options, url: '/sync/changes', params: { since } },
        isChangesPage,
      ),
  };
};
