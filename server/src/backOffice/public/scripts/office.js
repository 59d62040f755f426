/* global document, window */

import { normalizeCode, parseBinNumber } from './codeText.js';

const REPEAT_SUBMIT_DELAY_MS = 5000;

// The server ignores a repeated form, but the browser would discard the first
// response, which can hold the only copy of a new password.
function preventDoubleSubmit(event) {
  const form = event.target;
  if (form.method !== 'post') {
    return;
  }
  if (form.ariaBusy) {
    event.preventDefault();
    return;
  }
  form.ariaBusy = 'true';
  setTimeout(() => form.removeAttribute('aria-busy'), REPEAT_SUBMIT_DELAY_MS);
}

// A page restored by Back would show a password again, or reuse a spent form ID.
function reloadRestoredPage(event) {
  if (event.persisted) {
    document.body.hidden = true;
    window.location.reload();
  }
}

function isMatchingBin({ code, tagA, tagB }, searchText) {
  const binNumber = parseBinNumber(code);
  const prefix = normalizeCode(searchText);
  return (
    binNumber === parseBinNumber(searchText) ||
    [binNumber, normalizeCode(code), tagA, tagB].some(value =>
      value.startsWith(prefix),
    )
  );
}

// Rows are only hidden, so ticked bins and the page's other fields keep their values.
function filterManifest(event) {
  const searchText = event.target.value.trim();
  const manifest = event.target.closest('.manifest');
  const rows = [...manifest.querySelectorAll('tbody tr')];
  for (const row of rows) {
    row.hidden = !isMatchingBin(row.dataset, searchText);
  }
  const matchCount = rows.filter(row => !row.hidden).length;
  const noMatchMessage = document.getElementById('manifest-no-match');
  noMatchMessage.hidden = matchCount > 0;
  noMatchMessage.querySelector('a').search = new URLSearchParams({
    q: searchText,
  });
  document.getElementById('manifest-match-count').textContent = matchCount;
  manifest.classList.toggle('is-filtered', searchText !== '');
}

document
  .getElementById('manifest-filter')
  ?.addEventListener('input', filterManifest);
document.addEventListener('submit', preventDoubleSubmit);
document
  .getElementById('print-button')
  ?.addEventListener('click', () => window.print());
window.addEventListener('pageshow', reloadRestoredPage);
