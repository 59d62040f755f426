import { createHttpClient } from './httpClient';

const API_URL = 'https://localhost:8443';

/** Resolves with the request as it reaches axios's transport adapter. */
const captureRequest = async request => {
  const { config } = await createHttpClient(API_URL).request({
    ...request,
    adapter: async sentConfig => ({ status: 200, config: sentConfig }),
  });
  return config;
};

test.each([undefined, '', 'http://localhost:8443', 'localhost', 'https://'])(
  'refuses the API_URL %j',
  apiUrl => {
    expect(() => createHttpClient(apiUrl)).toThrow(
      'API_URL must be an https:// URL',
    );
  },
);

test('sends requests to API_URL', async () => {
  const request = await captureRequest({ url: '/sync/reference' });

  expect(request.baseURL).toBe(API_URL);
});

test('passes a body as a string marked for native compression', async () => {
  const request = await captureRequest({
    method: 'post',
    url: '/sync/ops',
    data: [{ id: 1 }],
  });

  expect(request.data).toBe('[{"id":1}]');
  expect(request.headers.get('Content-Encoding')).toBe('gzip');
});

test('declares no encoding for a request without a body', async () => {
  const request = await captureRequest({ url: '/sync/reference' });

  expect(request.headers.has('Content-Encoding')).toBe(false);
});

test('forbids caching of the response', async () => {
  const request = await captureRequest({ url: '/sync/changes' });

  expect(request.headers.get('Cache-Control')).toBe('no-store');
});
