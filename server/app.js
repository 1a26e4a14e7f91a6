import compress from '@fastify/compress';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { JSON_LIMIT_BYTES, MINUTE_MS } from '../domain/limits.js';
import { API_PREFIX } from '../domain/media.js';
import { Refusal } from './errors.js';
import { FEATURES } from './features.js';
import { guardRoutes } from './http/access.js';
import { sendError, validatorCompiler } from './http/errorReplies.js';
import { describeRoutes } from './http/openApi.js';
import { allowEmptyJson } from './http/parsing.js';
import { limitRates } from './http/rateLimits.js';
import { logRequests } from './http/requestLog.js';
import { acceptUploads } from './http/upload.js';
import { webApp } from './http/web.js';

// Node's limit covers a request's whole body, so it allows for a photo that crawls in over a poor signal.
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;

const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

async function api(app, { context }) {
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });
  if (context.settings.RATE_LIMITS) await limitRates(app);
  await app.register(compress, { encodings: ['gzip'], threshold: 4096, globalDecompression: false });
  await acceptUploads(app, context.settings);
  allowEmptyJson(app);
  guardRoutes(app, context);
  await describeRoutes(app);

  for (const addRoutes of FEATURES) app.register(async (feature) => addRoutes(feature, context));
  app.all('/*', { config: { isPublic: true }, schema: { hide: true } }, () => {
    throw new Refusal('not_found');
  });
}

/** The API and the web app, ready to listen. */
export function buildApp(context) {
  const app = Fastify({
    loggerInstance: context.log,
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (log) => log,
    bodyLimit: JSON_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: context.settings.TRUST_PROXY,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler((error, request, reply) =>
    sendError(context.engine.isBusy(error) ? new Refusal('busy') : error, request, reply),
  );
  logRequests(app);

  app.register(api, { prefix: API_PREFIX, context });
  app.register(webApp, { root: context.settings.WEB_DIR });
  return app;
}
