import { v4 as createUuid } from 'uuid';

/** Returns a seven-byte NXP tag ID from the last six bytes of `uuid` (default: random). */
export const generateTagId = (uuid = createUuid()) =>
  `04${uuid.slice(-12).toUpperCase()}`;
