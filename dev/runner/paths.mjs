import path from 'node:path';

/** Resolves `segments` against the repository root. */
export const resolveProjectPath = (...segments) =>
  path.resolve(import.meta.dirname, '../..', ...segments);
