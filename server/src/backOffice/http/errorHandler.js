import { PageError } from './errors.js';
import { renderPage } from './views.js';

const ERROR_PAGES = {
  400: [
    'That request is not valid',
    'Check the address, or go back and try again.',
  ],
  403: [
    'This page has expired',
    'Nothing was saved. Go back, reload the page and try again.',
  ],
  404: ['Page not found', 'Check the address, or start again from Intake.'],
  413: [
    'That form is too long',
    'Nothing was saved. Go back and shorten the text.',
  ],
  500: [
    'Something went wrong',
    'Try again in a moment. If it keeps happening, tell whoever runs your Cassis server.',
  ],
};

/** Middleware for requests that no route matched. */
export function handleNotFound() {
  throw new PageError(404);
}

/** Error middleware that shows an error page and logs server errors. */
// eslint-disable-next-line no-unused-vars -- Express identifies error middleware by its four parameters.
export function handlePageError(error, request, response, next) {
  const status = error.status >= 400 && error.status < 500 ? error.status : 500;
  if (status === 500) {
    request.log.error({ err: error }, 'back office request failed');
  }
  if (response.headersSent) {
    // An aborted download cannot be mistaken for a complete one.
    response.destroy();
    return;
  }
  const [title, defaultMessage] = ERROR_PAGES[status] ?? ERROR_PAGES[400];
  const message =
    (error instanceof PageError && error.message) || defaultMessage;
  renderPage(response.status(status), 'error', { title, message });
}
