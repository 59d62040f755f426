/* global document, window */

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

document.addEventListener('submit', preventDoubleSubmit);
document
  .getElementById('print-button')
  ?.addEventListener('click', () => window.print());
window.addEventListener('pageshow', reloadRestoredPage);
