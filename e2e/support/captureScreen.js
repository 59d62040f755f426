import { resolveProjectPath } from '../../dev/runner/paths.mjs';
import { PHONE_VIEWPORT } from './Phone.js';
import { runWithFontScale } from './textScale.js';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const LARGE_FONT_SCALE = 2;
// Bounds the wait on a screen with an endless animation.
const MAX_FRAME_COUNT = 6;

const saveStableFrame = async (page, fileName) => {
  const path = resolveProjectPath('screenshots', `${fileName}.png`);
  let previousImage;
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    const image = await page.screenshot({ path, animations: 'disabled' });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
};

/** Writes `screenshots/<name>.{light,dark,small,large-text}.png`. */
export const captureScreen = async (page, name) => {
  await saveStableFrame(page, `${name}.light`);

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveStableFrame(page, `${name}.dark`);
  await page.emulateMedia({ colorScheme: 'light' });

  await page.setViewportSize(SMALL_VIEWPORT);
  await saveStableFrame(page, `${name}.small`);
  await page.setViewportSize(PHONE_VIEWPORT);

  await runWithFontScale(page, LARGE_FONT_SCALE, () =>
    saveStableFrame(page, `${name}.large-text`),
  );
};
