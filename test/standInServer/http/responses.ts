import { STATUS_CODES } from 'node:http';

import type { Response } from 'express';

import type { StandInVersion } from '../types';
import { isAtLeast } from '../versions';

export function sendText(response: Response, contentType: string, body: string): void {
  response.setHeader('Content-Type', contentType);
  response.end(body);
}

export function formatHtmlPage(title: string, body: string): string {
  return [
    '<!DOCTYPE HTML PUBLIC "-//IETF//DTD HTML 2.0//EN">',
    '<HTML><HEAD>',
    `<title>${title}</title>`,
    '</HEAD><BODY>',
    body,
    '</BODY></HTML>',
    '',
  ].join('\r\n');
}

export function sendErrorPage(response: Response, status: number): void {
  const title = `${status} ${STATUS_CODES[status]}`;
  sendText(response.status(status), 'text/html', formatHtmlPage(title, `<H1>${title}</H1>`));
}

export function sendRedirect(response: Response, location: string): void {
  response.status(302).setHeader('Location', location);
  sendText(response, 'text/html', formatHtmlPage('Redirect', 'Please follow the redirect.'));
}

function unescapeControlCharacters(json: string): string {
  return json.replace(/\\(?:\\|u(00[01][0-9a-f]))/g, (escape, hexCode?: string) =>
    hexCode ? String.fromCharCode(parseInt(hexCode, 16)) : escape,
  );
}

/** Before 4.3, control characters are written unescaped, which makes the JSON invalid. */
export function sendJson(response: Response, version: StandInVersion, body: object): void {
  const json = JSON.stringify(body);
  if (isAtLeast(version, '4.3')) {
    sendText(response, 'application/json; charset=UTF-8', json);
  } else {
    sendText(response, 'text/x-json; charset=UTF-8', unescapeControlCharacters(json));
  }
}
