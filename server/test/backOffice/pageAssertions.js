import assert from 'node:assert/strict';

/** Asserts that the main content of `page` includes `expectedText`. */
export function assertShows(page, expectedText) {
  assert.ok(
    page.text.includes(expectedText),
    `Expected "${expectedText}" in: ${page.text}`,
  );
}

/** Asserts that `page` loaded and that its main content lacks `unexpectedText`. */
export function assertOmits(page, unexpectedText) {
  assert.equal(page.status, 200);
  assert.ok(
    !page.text.includes(unexpectedText),
    `Expected no "${unexpectedText}" in: ${page.text}`,
  );
}

/** Asserts the status and the message of a refusal. */
export function assertRefused(page, expectedStatus, expectedText) {
  assertShows(page, expectedText);
  assert.equal(page.status, expectedStatus);
}
