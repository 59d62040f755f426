import { SEED_REFERENCE } from '../seed/reference.js';
import { serveOnLoopback } from './loopback.mjs';
import {
  prebuildPreviewBundle,
  startPreviewBundler,
} from './previewRouter.mjs';
import { printSummary } from './printSummary.mjs';
import { runUntilSignal } from './runUntilSignal.mjs';
import { readFreePorts } from './settings.mjs';

await runUntilSignal(async trackService => {
  const [previewPort] = await readFreePorts(['PREVIEW_PORT']);

  console.log('Building the preview…');
  const bundler = await trackService(startPreviewBundler());
  const preview = await trackService(
    serveOnLoopback([bundler.router], previewPort),
  );
  await prebuildPreviewBundle(preview.url);

  printSummary({
    addresses: { 'App preview (fake API)': preview.url },
    accounts: SEED_REFERENCE.accounts,
  });
});
