const TAG_ID_PATTERN = /^([0-9A-F]{2}){4,10}$/;
// ISO/IEC 14443-3 reserves four-byte IDs that start with 0x08 for values
// that are generated on every read.
const RANDOM_TAG_ID_PATTERN = /^08[0-9A-F]{6}$/;

/**
 * Converts a tag ID, or part of one, to upper case without separators.
 *
 * @param {string} text For example `04:a2:b9`.
 * @returns {string} For example `04A2B9`.
 */
export const normalizeTagId = text => text.replace(/[\s:-]/g, '').toUpperCase();

/**
 * Checks that a hardware ID can identify a bin. An ID that is not 4 to 10
 * bytes of hex counts as an incomplete read.
 *
 * @param {string} [hardwareId]
 * @returns {{tagId: string} | {rejectionReason: 'randomId' | 'tagLost'}}
 */
export const parseTagId = (hardwareId = '') => {
  const tagId = normalizeTagId(hardwareId);
  if (!TAG_ID_PATTERN.test(tagId)) {
    return { rejectionReason: 'tagLost' };
  }
  if (RANDOM_TAG_ID_PATTERN.test(tagId)) {
    return { rejectionReason: 'randomId' };
  }
  return { tagId };
};
