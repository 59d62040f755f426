import { v7 as createUuidV7 } from 'uuid';

/**
 * Creates a UUID for a record or an operation. Version 7 starts with the time,
 * so successive ids share a prefix, which compresses and indexes better.
 */
export const createId = clock => createUuidV7({ msecs: clock.now() });
