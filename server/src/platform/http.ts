import { isUtf8 } from 'node:buffer';
import type { Socket } from 'node:net';
import { checkInput, errorBody, fieldRefusal, httpStatus, refusal } from '@vehicle-cases/domain';
import fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifySchemaCompiler,
} from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import helmet, { type HelmetOptions } from 'helmet';
import type { z } from 'zod';
import type { Clock } from './clock';
import { answerError, refuse, Refused } from './errors';
import type { ServerSettings } from './settings';

const MAX_BODY_BYTES = 64 * 1024;
// Long enough for a photo on a poor link.
const RECEIVE_LIMIT_MS = 150_000;
// A proxy must be the one to close an idle connection, or it may send on one that we have just closed.
// Caddy keeps them for 120 s.
const KEEP_ALIVE_MS = 130_000;

/** Fastify with this API's conventions, and no routes yet. */
export async function createHttpServer(
  settings: ServerSettings,
  clock: Clock,
  logger: FastifyBaseLogger,
): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: RECEIVE_LIMIT_MS,
    keepAliveTimeout: KEEP_ALIVE_MS,
    exposeHeadRoutes: false,
    // Its own 503 is not in this API's error form, and the database stays open until requests have ended.
    return503OnClosing: false,
    frameworkErrors: answerError,
    clientErrorHandler: answerUnreadableRequest,
  });
  readBodiesAsJson(app);
  app.setValidatorCompiler(inputChecker);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => refuse(refusal('not_found')));

  const setSecurityHeaders = helmet(securityHeaders(settings.publicUrl.startsWith('https:')));
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('Cache-Control', 'no-store').header('X-Server-Time', clock().toISOString());
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  // The route's pattern is logged, never the address: sign-in and invite codes travel in addresses.
  app.addHook('onResponse', ({ log, method, routeOptions, ip }, { statusCode, elapsedTime }, done) => {
    log.info(
      { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime), ip },
      'request',
    );
    done();
  });
  return app;
}

function readBodiesAsJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Read as a string, bytes in another encoding would be stored as replacement characters.
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, body: Buffer, done) => {
    if (isUtf8(body)) void parseJson(request, body.toString(), done);
    else done(new Refused(refusal('invalid_input', 'malformed_body')));
  });
  // Many HTTP clients name a type on every request, also on one without a body.
  app.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) delete headers['content-type'];
    done();
  });
}

const inputChecker: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input) => {
    // A call whose fields are all optional may come without a body.
    const checked = checkInput(schema, input ?? {});
    if (checked.ok) return { value: checked.value };
    return {
      error: new Refused(httpPart === 'params' ? refusal('not_found') : fieldRefusal(checked.fields)),
    };
  };

function securityHeaders(overHttps: boolean): HelmetOptions {
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        frameSrc: ["'self'", 'blob:'],
        frameAncestors: ["'self'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
      },
    },
    // It would cut a sign-in window off from the page that opened it.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: overHttps && { includeSubDomains: false },
  };
}

/** For what never became a request, such as headers that are too long. Its language is unknown. */
function answerUnreadableRequest(error: NodeJS.ErrnoException, socket: Socket): void {
  if (socket.writable && error.code?.startsWith('HPE_')) {
    const reason = refusal(error.code === 'HPE_HEADER_OVERFLOW' ? 'too_large' : 'invalid_input');
    const body = JSON.stringify(errorBody(reason, 'en'));
    const headers = `Connection: close\r\nContent-Type: application/json\r\nContent-Length: ${Buffer.byteLength(body)}`;
    socket.write(`HTTP/1.1 ${httpStatus(reason)} Refused\r\n${headers}\r\n\r\n${body}`);
  }
  socket.destroy();
}
