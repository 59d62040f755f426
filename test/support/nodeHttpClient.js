import { gzipSync } from 'node:zlib';
import { createHttpClient } from '../../src/native/httpClient';

/** Creates the phone's `httpClient` on Node's HTTP stack. */
export const createNodeHttpClient = (url, httpsAgent) => {
  const httpClient = createHttpClient(url);
  Object.assign(httpClient.defaults, {
    httpsAgent,
    proxy: false,
    // On a phone, React Native compresses the body.
    transformRequest: [
      ...httpClient.defaults.transformRequest,
      body => body && gzipSync(body),
    ],
  });
  // Android accepts gzip only, whereas axios on Node also offers Brotli.
  httpClient.defaults.headers['Accept-Encoding'] = 'gzip';
  return httpClient;
};
