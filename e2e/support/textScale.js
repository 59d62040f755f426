// Runs in the page. Returns a function that restores the original sizes.
const scaleTextElements = fontScale => {
  // react-native-web leaves the two scaling props out of the DOM.
  const getElementScale = element => {
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber'),
    );
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false) {
        return 1;
      }
      if (maxFontSizeMultiplier) {
        return Math.min(fontScale, maxFontSizeMultiplier);
      }
    }
    return fontScale;
  };

  // All sizes are read first, because nested text inherits from its parent.
  const readChanges = () =>
    Array.from(
      document.querySelectorAll('[dir="auto"], span, input, textarea'),
    ).flatMap(element =>
      ['fontSize', 'lineHeight'].map(property => ({
        style: element.style,
        property,
        originalValue: element.style[property],
        scaledValue: getComputedStyle(element)[property].replace(
          /[\d.]+/,
          size => size * getElementScale(element),
        ),
      })),
    );

  let changes = [];
  const applyValues = valueName =>
    changes.forEach(change => {
      change.style[change.property] = change[valueName];
    });
  const applyScale = () => {
    applyValues('originalValue');
    changes = readChanges();
    applyValues('scaledValue');
  };

  // A header that grows too tall to stay pinned remounts with new elements.
  const observer = new MutationObserver(applyScale);
  observer.observe(document.body, { childList: true, subtree: true });
  applyScale();
  return () => {
    observer.disconnect();
    applyValues('originalValue');
  };
};

const setFontScale = (page, fontScale) =>
  page.evaluate(scale => {
    window.standIns.setFontScale(scale);
    return new Promise(requestAnimationFrame);
  }, fontScale);

/** Runs `callback` while the current screen has a phone's `fontScale` applied. */
export const runWithFontScale = async (page, fontScale, callback) => {
  await setFontScale(page, fontScale);
  const restoreHandle = await page.evaluateHandle(scaleTextElements, fontScale);
  await callback();
  await restoreHandle.evaluate(restoreSizes => restoreSizes());
  await setFontScale(page, 1);
};
