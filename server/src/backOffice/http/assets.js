import { fileURLToPath } from 'node:url';
import express from 'express';

const FONT_NAMES = ['plus-jakarta-sans', 'jetbrains-mono'];

function serveDirectory(directoryUrl, maxAge) {
  return express.static(fileURLToPath(directoryUrl), {
    maxAge,
    redirect: false,
  });
}

/** Creates the router of stylesheets, scripts, images and fonts. */
export function createAssetRouter() {
  const router = express.Router();
  for (const fontName of FONT_NAMES) {
    const packageUrl = new URL(
      '.',
      import.meta.resolve(`@fontsource/${fontName}`),
    );
    router.use(`/fonts/${fontName}`, serveDirectory(packageUrl, '30d'));
  }
  return router.use(serveDirectory(new URL('../public', import.meta.url), 0));
}
