import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import express from 'express';
import Metro from 'metro';
import { loadMetroConfig } from './metro.mjs';
import { resolveProjectPath } from './paths.mjs';

const require = createRequire(import.meta.url);

const BUNDLE_PATH = '/dev/preview/index.bundle?platform=web&dev=true';
const FONT_DIRECTORY = resolveProjectPath('src/assets/fonts');

const serveFile = filePath => (request, response) =>
  response.sendFile(path.basename(filePath), { root: path.dirname(filePath) });

// A font's family is its file name, as on Android and iOS.
const createFontRouter = () => {
  const router = express.Router();
  const fontPaths = readdirSync(FONT_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(fileName => path.join(FONT_DIRECTORY, fileName))
    .concat(
      require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
    );
  const stylesheet = fontPaths
    .map(fontPath => path.parse(fontPath))
    .map(
      ({ name, base }) =>
        `@font-face { font-family: '${name}'; src: url('/fonts/${base}'); }`,
    )
    .join('\n');

  for (const fontPath of fontPaths) {
    router.get(`/fonts/${path.basename(fontPath)}`, serveFile(fontPath));
  }
  return router.get('/fonts.css', (request, response) =>
    response.type('css').send(stylesheet),
  );
};

/**
 * Starts Metro for the browser. Returns the `router` that serves the preview,
 * on the fake API unless an earlier router serves `/preview-config.json`.
 */
export const startPreviewBundler = async () => {
  const config = await loadMetroConfig('dev/preview/metro.config.js');
  const { middleware, end } = await Metro.createConnectMiddleware(config, {
    waitForBundler: true,
  });

  const router = express
    .Router()
    .get('/preview-config.json', (request, response) =>
      response.json({ backend: 'fake', storageName: 'cassis-fake-api' }),
    )
    .get('/preview.js', (request, response) => response.redirect(BUNDLE_PATH))
    .get(
      '/sql.wasm',
      serveFile(require.resolve('sql.js/dist/sql-wasm-browser.wasm')),
    )
    .use(createFontRouter())
    .use(express.static(resolveProjectPath('dev/preview/public')))
    .use(middleware);

  return { router, stop: end };
};

/** Requests the bundle once, so that the first page load finds it cached. */
export const prebuildPreviewBundle = async previewUrl => {
  const response = await fetch(new URL(BUNDLE_PATH, previewUrl));
  await response.body.cancel();
};
