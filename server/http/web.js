import { existsSync } from 'node:fs';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { Refusal } from '../errors.js';

const HASHED_FILE = /[.-][0-9a-f]{32}\b/;

const CONTENT_POLICY = {
  // The barcode decoder is WebAssembly; the operator may keep pictures and videos on other hosts.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  imgSrc: ["'self'", 'data:', 'blob:', 'https:'],
  mediaSrc: ["'self'", 'blob:', 'https:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'", 'data:'],
  styleSrc: ["'self'", "'unsafe-inline'"],
  upgradeInsecureRequests: null,
};

/** Serves the web build. Any address that a browser navigates to gets the app, which routes it. */
export async function webApp(app, { root }) {
  if (!existsSync(root)) return app.log.warn('The web app is not built, so only the API is served.');

  await app.register(helmet, {
    contentSecurityPolicy: { directives: CONTENT_POLICY },
  });
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, file) =>
      reply.header(
        'cache-control',
        HASHED_FILE.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  app.setNotFoundHandler((request, reply) => {
    if (request.method !== 'GET' || !request.headers.accept?.includes('text/html'))
      throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });
}
