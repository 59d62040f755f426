const MIN_BODY_HEIGHT = 180;
const MIN_BODY_RATIO = 0.5;

const hasRoomForBody = (availableHeight, barsHeight) =>
  availableHeight - barsHeight >=
  Math.max(MIN_BODY_HEIGHT, availableHeight * MIN_BODY_RATIO);

/**
 * Returns which bars stay pinned. A bar that would leave the body too little
 * height scrolls with it instead, the header first.
 *
 * @param {object} layout
 * @param {number} layout.screenHeight The height without the keyboard.
 * @param {number} layout.visibleHeight The height above the keyboard.
 * @param {number} layout.headerHeight
 * @param {number} layout.footerHeight
 * @param {boolean} layout.hasHeaderInput Unpinning remounts the header, which
 *   would blur its input, so the keyboard must not cause it.
 */
export const getPinnedBars = ({
  screenHeight,
  visibleHeight,
  headerHeight,
  footerHeight,
  hasHeaderInput,
}) => {
  const isHeaderPinned = hasRoomForBody(
    hasHeaderInput ? screenHeight : visibleHeight,
    headerHeight + footerHeight,
  );
  const isFooterPinned = hasRoomForBody(
    visibleHeight,
    footerHeight + (isHeaderPinned ? headerHeight : 0),
  );
  return { isHeaderPinned, isFooterPinned };
};
