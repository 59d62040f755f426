const REASONS_BY_MESSAGE = [
  [/file is not a database/i, 'wrong_key'],
  [/database or disk is full/i, 'disk_full'],
];

/** A failure of the local database or of the store that holds its key. */
export class StorageError extends Error {
  /** @param {Error} cause The driver's error, classified by SQLite's message. */
  constructor(cause) {
    super(cause.message, { cause });
    this.name = 'StorageError';
    const match = REASONS_BY_MESSAGE.find(([pattern]) =>
      pattern.test(cause.message),
    );
    /** @type {'wrong_key'|'disk_full'|'storage_failed'} */
    this.reason = match?.[1] ?? 'storage_failed';
  }
}
