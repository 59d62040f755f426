// A held tag is detected again within this time of polling (re)starting.
const REDETECTION_WINDOW_MS = 1500;
// After a longer gap in polling, the last tag is a new, deliberate scan.
const MAX_POLLING_GAP_MS = 5000;

/**
 * Creates a filter for repeated reads of a tag that stays against the phone.
 * Neither platform reports removal, so it is inferred from polling time that
 * passes without a read.
 */
export const createHeldTagFilter = () => {
  let lastTagKey = null;
  let windowStartedAt = 0;

  return {
    /** Records a read, and returns whether it is a new presentation. */
    acceptRead(tagKey) {
      const isHeld =
        tagKey === lastTagKey &&
        Date.now() - windowStartedAt < REDETECTION_WINDOW_MS;
      lastTagKey = tagKey;
      windowStartedAt = Date.now();
      return !isHeld;
    },

    recordPollingStart() {
      if (Date.now() - windowStartedAt < MAX_POLLING_GAP_MS) {
        windowStartedAt = Date.now();
      } else {
        lastTagKey = null;
      }
    },

    /** For Android, which reads a held tag only once while it polls. */
    recordPollingStop() {
      windowStartedAt = Date.now();
    },
  };
};
