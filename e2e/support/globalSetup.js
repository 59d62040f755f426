import { serveOnLoopback } from '../../dev/runner/loopback.mjs';
import {
  prebuildPreviewBundle,
  startPreviewBundler,
} from '../../dev/runner/previewRouter.mjs';

/** Starts one preview for the whole run, unless PREVIEW_URL names a running one. */
const startSharedPreview = async () => {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const bundler = await startPreviewBundler();
  const preview = await serveOnLoopback([bundler.router]);
  await prebuildPreviewBundle(preview.url);
  process.env.PREVIEW_URL = preview.url;

  return async () => {
    preview.stop();
    await bundler.stop();
  };
};

export default startSharedPreview;
