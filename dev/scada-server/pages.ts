import { readFileSync } from 'node:fs';
import { STATUS_CODES } from 'node:http';
import path from 'node:path';

import type { Response } from 'express';

import { isPreviewRequest } from './requests';

/** Replaces each {{name}} in templates/<templateName>.html. `values` are HTML, so they must not hold request text. */
export function renderTemplate(templateName: string, values: Record<string, string> = {}): string {
  const template = readFileSync(path.join(__dirname, 'templates', `${templateName}.html`), 'utf8');
  return template.replace(/\{\{(\w+)\}\}/g, (_placeholder, name: string) => {
    const value = values[name];
    if (value === undefined) throw new Error(`values has no key ${name} for templateName ${templateName}`);
    return value;
  });
}

export function sendPage(response: Response, { title, content }: { title: string; content: string }): void {
  const bridgeScript = isPreviewRequest(response.req)
    ? `<script src="/assets/bridge.js" data-http-status="${response.statusCode}"></script>`
    : '';
  response.set('Cache-Control', 'no-store').send(renderTemplate('document', { title, content, bridgeScript }));
}

export function sendErrorPage(response: Response, httpStatus: number): void {
  const title = `Error ${httpStatus}`;
  const content = renderTemplate('message', { title, text: String(STATUS_CODES[httpStatus]) });
  sendPage(response.status(httpStatus), { title, content });
}
