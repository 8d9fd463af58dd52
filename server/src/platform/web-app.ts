import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

const FILE = /\.[a-z\d]+$/i;
// The build puts a hash of the content in these names, so a changed file gets a new address.
export const HASHED_FILE = /[.-][\da-f]{32}(@\dx)?\.[a-z\d]+$/;
export const SERVICE_WORKER = 'service-worker.js';

/** The app's web build under /app/. An address that names no file is a screen, and gets the page. */
export const webApp: FastifyPluginAsync<{ folder: string }> = async (app, { folder }) => {
  await app.register(fastifyStatic, {
    root: resolve(folder),
    serve: false,
    cacheControl: false,
    preCompressed: true,
  });
  const open = { config: { access: 'public', rateLimit: false }, schema: { hide: true } } as const;

  app.get('/', open, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', open, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', open, (request, reply) => {
    const path = request.params['*'];
    // Without a connection, it must also answer for the two addresses above.
    if (path === SERVICE_WORKER) reply.header('Service-Worker-Allowed', '/');
    return reply.sendFile(FILE.test(path) ? path : 'index.html');
  });

  app.addHook('onSend', async (request, reply) => {
    if (reply.statusCode !== 200 && reply.statusCode !== 304) return;
    reply.header('Vary', 'Accept-Encoding');
    const unchanging = HASHED_FILE.test(request.url);
    reply.header('Cache-Control', unchanging ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
};
