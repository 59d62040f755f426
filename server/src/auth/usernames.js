/** Returns the form in which a username is stored and compared. */
export function normalizeUsername(username) {
  return username.trim().toLowerCase();
}
