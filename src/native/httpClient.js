import axios from 'axios';

const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#]+\S*$/i;

/**
 * Creates the axios instance for React Native's HTTP stack.
 *
 * @param {string} apiUrl
 * @throws {Error} If `apiUrl` is not an `https://` URL.
 */
export const createHttpClient = apiUrl => {
  if (!HTTPS_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `API_URL must be an https:// URL, received ${JSON.stringify(apiUrl)}`,
    );
  }

  const httpClient = axios.create({
    baseURL: apiUrl,
    // Keeps farm data out of the platform's unencrypted response cache.
    headers: { 'Cache-Control': 'no-store' },
  });
  httpClient.interceptors.request.use(config => {
    if (config.data) {
      // React Native compresses a string body natively when it sees this header.
      config.headers.set('Content-Encoding', 'gzip');
    }
    return config;
  });
  return httpClient;
};
