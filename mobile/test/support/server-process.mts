// The real server, a stand-in for Google, and a control server through which tests ask for sample data.
import type { Member } from '@vehicle-cases/domain';
import Fastify from 'fastify';
import { TestIssuer } from '../../../test-support/test-issuer';
import { makeOrganisation } from '../../../test-support/organisation';
import { makePerson, signIn } from '../../../test-support/person';
import { startServer } from '../../../test-support/server';

const issuer = await TestIssuer.start();
const server = await startServer({
  env: {
    GOOGLE_ISSUER: issuer.url,
    GOOGLE_CLIENT_ID: issuer.clientId,
    GOOGLE_CLIENT_SECRET: issuer.clientSecret,
  },
});
const ticking = setInterval(() => server.clock.set(new Date()), 20);

type Body<Make extends (...values: never[]) => unknown> = { Body: Parameters<Make>[1] };

const control = Fastify({ forceCloseConnections: true });
control.post<Body<typeof makeOrganisation>>('/organisation', ({ body }) => makeOrganisation(server, body));
control.post<Body<typeof makePerson>>('/person', ({ body }) => makePerson(server, body));
control.post<{ Body: Member }>('/session', ({ body }) => signIn(server, body, body));
control.post<{ Body: { url: string; claims: Record<string, string> } }>('/approval', ({ body }) => ({
  url: issuer.approve(body.url, body.claims).href,
}));
control.post('/worker', () => server.app.worker.runUntilIdle().then(() => ({})));

process.send?.({
  serverUrl: server.url,
  controlUrl: await control.listen({ host: '127.0.0.1', port: 0 }),
});
process.once('disconnect', async () => {
  clearInterval(ticking);
  await Promise.all([control.close(), server.close(), issuer.stop()]);
});
