import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { ISOLATION_HEADERS } from '@/lib/offline/isolation';

/** Sees each request first, with an address relative to the site. True means that it was taken. */
export type Intercept = (request: IncomingMessage, response: ServerResponse) => boolean | void;

async function serve(folder: string, port: number, hasFallback: boolean, intercept?: Intercept) {
  const { scope } = JSON.parse(readFileSync(`${folder}/manifest.json`, 'utf8'));
  const files = sirv(folder, { single: hasFallback, dev: true, etag: true });
  const server = createServer((request, response) => {
    if (!request.url!.startsWith(scope)) return response.writeHead(404).end();
    request.url = request.url!.slice(scope.length - 1);
    if (!intercept?.(request, response)) files(request, response);
  });
  await once(server.listen(port, 'localhost'), 'listening');
  const url = `http://localhost:${(server.address() as AddressInfo).port}${scope}`;
  return Object.assign(server, { url });
}

/** Serves a built site on localhost. Isolation lets the pose model use threads at the first visit. */
export const serveSite = (folder: string, port: number, isolated = true) =>
  serve(folder, port, true, (_, response) => {
    if (isolated) response.setHeaders(new Headers(ISOLATION_HEADERS));
  });

/** Serves it as the plainest static host would: no special headers and no fallback page. */
export const servePlainSite = (folder: string, intercept?: Intercept) =>
  serve(folder, 0, false, intercept);
