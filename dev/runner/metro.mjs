import { createDevServerMiddleware } from '@react-native-community/cli-server-api';
import { createDevMiddleware } from '@react-native/dev-middleware';
import Metro from 'metro';
import { closeServer, LOOPBACK_ADDRESS } from './loopback.mjs';
import { resolveProjectPath } from './paths.mjs';

const errorReporter = {
  update({ type, error }) {
    if (type === 'bundling_error' || type === 'initialize_failed') {
      console.error(`Metro: ${error.message}`);
    }
  },
};

/** Loads the Metro configuration at `configPath`, logging errors only. */
export const loadMetroConfig = async (configPath, port) => ({
  ...(await Metro.loadConfig({ config: resolveProjectPath(configPath), port })),
  reporter: errorReporter,
});

/**
 * Starts Metro for Android and iOS on the loopback interface, with reload and
 * debugger support. `react-native start` is not used because it serves every
 * file under `watchFolders` statically, ignoring `resolver.blockList`.
 */
export const startNativeMetro = async ({ port, apiUrl }) => {
  // Metro's workers inherit this, and react-native-dotenv inlines it.
  process.env.API_URL = apiUrl;
  const url = `http://localhost:${port}`;
  const cliServer = createDevServerMiddleware({
    host: 'localhost',
    port,
    watchFolders: [],
  });
  const debuggerServer = createDevMiddleware({ serverBaseUrl: url });

  const { httpServer } = await Metro.runServer(
    {
      ...(await loadMetroConfig('metro.config.js', port)),
      cacheVersion: apiUrl,
    },
    {
      host: LOOPBACK_ADDRESS,
      waitForBundler: true,
      unstable_extraMiddleware: [
        cliServer.middleware,
        debuggerServer.middleware,
      ],
      websocketEndpoints: {
        ...cliServer.websocketEndpoints,
        ...debuggerServer.websocketEndpoints,
      },
    },
  );
  return { url, stop: () => closeServer(httpServer) };
};
