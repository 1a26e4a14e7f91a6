import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { JSON_LIMIT_BYTES, MINUTE_MS, PHOTO_LIMIT_BYTES } from '../domain/limits.js';
import { API_PREFIX } from '../domain/media.js';
import { Refusal } from './errors.js';
import { FEATURES } from './features.js';
import { guardRoutes } from './http/access.js';
import { sendError, validatorCompiler } from './http/errorReplies.js';
import { describeRoutes } from './http/openApi.js';
import { allowEmptyJson } from './http/parsing.js';
import { logRequests } from './http/requestLog.js';
import { webApp } from './http/web.js';

// Generous, because a mobile carrier puts many shoppers behind one address.
const CALLS_PER_MINUTE = 1200;
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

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
  if (context.settings.RATE_LIMITS) {
    await app.register(rateLimit, {
      max: CALLS_PER_MINUTE,
      timeWindow: MINUTE_MS,
      errorResponseBuilder: () => new Refusal('rate_limited'),
    });
  }
  await app.register(compress, { encodings: ['gzip'], threshold: 4096, globalDecompression: false });
  await app.register(multipart, {
    limits: { fileSize: PHOTO_LIMIT_BYTES, files: 1, fields: 4, fieldSize: 1000 },
  });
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
  app.setErrorHandler(sendError);
  logRequests(app);

  app.register(api, { prefix: API_PREFIX, context });
  app.register(webApp, { root: context.settings.WEB_DIR });
  return app;
}
