import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { buildApp, type AppParts } from '../app';
import { readServerSettings, type ServerSettings } from '../platform/settings';
import { createStandIn, STAND_IN_PATH, type StandInOptions } from './stand-in/stand-in';

const CLIENT_ID = 'trial';

type SiteParts = Omit<AppParts, 'settings'> & Pick<StandInOptions, 'accounts'>;

/** One loopback port, with the real server and the stand-in for Google behind it. */
export interface Site {
  settings: ServerSettings;
  /** Until then, every request gets 503. */
  open(parts: SiteParts): Promise<FastifyInstance>;
  close(): Promise<void>;
}

/** Takes the port first, so that a busy one is known before any slow work, and port 0 has its number. */
export async function claimPort(
  env: Partial<Record<'PORT' | 'RATE_LIMIT_PER_MINUTE' | 'SMTP_URL' | 'MAIL_FROM', string>>,
): Promise<Site> {
  const given = { ...env, GOOGLE_CLIENT_ID: CLIENT_ID, GOOGLE_CLIENT_SECRET: randomUUID() };
  const wanted = readServerSettings(given);
  let app: FastifyInstance | undefined;
  let answer: RequestListener = (_, response) =>
    response.writeHead(503, { Refresh: '2', 'Content-Type': 'text/plain' }).end('The trial is starting.');
  const server = createServer({ keepAliveTimeout: 72_000 }, (request, response) => answer(request, response));
  await once(server.listen(wanted.port, wanted.host), 'listening');

  const { port } = server.address() as AddressInfo;
  const origin = `http://${wanted.host}:${port}`;
  const located = readServerSettings({ ...given, PORT: String(port), GOOGLE_ISSUER: origin + STAND_IN_PATH });
  const settings = {
    ...located,
    returnUrls: [...located.returnUrls, `http://localhost:${port}/app/sign-in`],
  };

  return {
    settings,
    async open({ accounts, ...parts }) {
      const client = {
        id: CLIENT_ID,
        secret: given.GOOGLE_CLIENT_SECRET,
        callbackUrls: [`${origin}/auth/callback`],
      };
      const standIn = await createStandIn({ issuer: settings.google.issuer, client, accounts });
      const product = await buildApp({ ...parts, settings });
      await product.ready();
      answer = (request, response) =>
        request.url?.startsWith(`${STAND_IN_PATH}/`)
          ? standIn(request, response)
          : product.routing(request, response);
      app = product;
      return app;
    },
    async close() {
      server.close();
      await app?.close();
      server.closeAllConnections();
    },
  };
}
