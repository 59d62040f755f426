import { SEED_REFERENCE } from '../seed/reference.js';
import { prepareCredentials } from './credentials.mjs';
import { LOOPBACK_ADDRESS, serveOnLoopback } from './loopback.mjs';
import { startNativeMetro } from './metro.mjs';
import { resolveProjectPath } from './paths.mjs';
import {
  prebuildPreviewBundle,
  startPreviewBundler,
} from './previewRouter.mjs';
import { printSummary } from './printSummary.mjs';
import { runUntilSignal } from './runUntilSignal.mjs';
import { assertServerPackagesInstalled } from './serverPackages.mjs';
import { readFreePorts, readSetting } from './settings.mjs';

const ALL_INTERFACES = '0.0.0.0';

const startDevelopmentBackend = async (trackService, { host, port }) => {
  // Imported after the check, because they load the server's packages.
  assertServerPackagesInstalled();
  const { prepareDatabase } = await import('./developmentDatabase.mjs');
  const { startBackend } = await import('./backend.mjs');

  const databaseUrl = readSetting('DATABASE_URL');
  const { databaseId } = await trackService(prepareDatabase(databaseUrl));
  return trackService(
    startBackend({
      credentials: await prepareCredentials(
        resolveProjectPath('dev/certs'),
        host,
      ),
      settings: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        HOST: host === 'localhost' ? LOOPBACK_ADDRESS : ALL_INTERFACES,
        PORT: port,
      },
      storageName: `cassis-database-${databaseId}`,
    }),
  );
};

await runUntilSignal(async trackService => {
  const [apiPort, metroPort, previewPort] = await readFreePorts([
    'API_PORT',
    'METRO_PORT',
    'PREVIEW_PORT',
  ]);
  const host = readSetting('DEV_HOST');
  const backend = await startDevelopmentBackend(trackService, {
    host,
    port: apiPort,
  });

  const apiUrl = `https://${host}:${apiPort}`;

  console.log('Starting Metro and building the preview…');
  const metro = await trackService(
    startNativeMetro({
      port: metroPort,
      apiUrl: readSetting('API_URL') ?? apiUrl,
    }),
  );
  const bundler = await trackService(startPreviewBundler());
  const preview = await trackService(
    serveOnLoopback([backend.router, bundler.router], previewPort),
  );
  await prebuildPreviewBundle(preview.url);

  printSummary({
    addresses: {
      'App preview': preview.url,
      'Back office': `${preview.url}/office`,
      API: `${apiUrl} (CA: dev/certs/ca.pem)`,
      Metro: metro.url,
    },
    accounts: [...SEED_REFERENCE.accounts, SEED_REFERENCE.staffAccount],
  });
});
