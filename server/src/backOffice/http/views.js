import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import * as iconDataUrls from 'ionicons/icons';
import {
  createTimeFormatters,
  formatCappedCount,
  formatCount,
  formatTonnes,
  pluralizeNoun,
} from './formatters.js';
import { STATUS_STYLES } from './statusStyles.js';

const eta = new Eta({
  views: fileURLToPath(new URL('../views', import.meta.url)),
  autoTrim: false,
  cache: true,
});

function renderIcon(iconName) {
  const dataUrl = iconDataUrls[iconName];
  const markup = dataUrl.slice(dataUrl.indexOf('<svg'));
  return `<span class="icon" aria-hidden="true">${markup}</span>`;
}

/** Creates middleware that gives every view its helper functions and defaults. */
export function createViewMiddleware(timeZone) {
  const helpers = {
    ...createTimeFormatters(timeZone),
    createFormId: randomUUID,
    formatCappedCount,
    formatCount,
    formatTonnes,
    pluralizeNoun,
    renderIcon,
  };
  return (request, response, next) => {
    const { after, before, ...filters } = request.query;
    Object.assign(response.locals, helpers, {
      timeZone,
      statusStyles: STATUS_STYLES,
      fieldErrors: {},
      getCsrfToken: () => request.csrfToken(),
      getListUrl: parameters =>
        `?${new URLSearchParams({ ...filters, ...parameters })}`,
    });
    next();
  };
}

/** Sends a view under `views/`, with the notice that the last redirect left. */
export function renderPage(response, viewName, data) {
  const { session } = response.req;
  const notice = session?.notice;
  delete session?.notice;
  response.send(eta.render(viewName, { notice, ...response.locals, ...data }));
}
