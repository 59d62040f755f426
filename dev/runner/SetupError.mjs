/** A problem with the developer's environment. `message` is one line with the remedy. */
export class SetupError extends Error {
  name = 'SetupError';
}
