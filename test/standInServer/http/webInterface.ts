import { getSoftwareVersion } from '../versions';
import { formatHtmlPage, sendRedirect, sendText } from './responses';
import type { Call } from './route';

/** Serves `/extjs.html` and `/about.html`, the only sources of the version on 3.x. */
export function sendVersionPage({ context, response }: Call): void {
  const title = `HTS Tvheadend ${getSoftwareVersion(context.settings)}`;
  const page = formatHtmlPage(title, `<div class="about-title">${title}</div>`);
  sendText(response, 'text/html; charset=UTF-8', page);
}

export function redirectToRoot({ context, response }: Call): void {
  sendRedirect(response, `${context.settings.webRoot}/`);
}

export function redirectToVersionPage({ context, response }: Call): void {
  sendRedirect(response, `${context.settings.webRoot}/extjs.html`);
}
