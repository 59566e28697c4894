import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import sirv from 'sirv';

/** Serves a built site on localhost. Isolation lets the pose model use several threads. */
export async function serveSite(folder: string, port: number, isolated = true): Promise<Server> {
  const files = sirv(folder, { single: true, dev: true, etag: true });
  const server = createServer((request, response) => {
    if (isolated) {
      response.setHeader('Cross-Origin-Opener-Policy', 'same-origin');
      response.setHeader('Cross-Origin-Embedder-Policy', 'require-corp');
    }
    files(request, response);
  });
  await once(server.listen(port, 'localhost'), 'listening');
  return server;
}
