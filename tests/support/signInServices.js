import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const LOOPBACK = '127.0.0.1';

/** A real SMTP server on loopback. While `isRefusing`, it turns recipients down and quotes them, as real ones do. */
export async function startMailServer() {
  const mail = { messages: [], isRefusing: false };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, session, done) =>
      done(mail.isRefusing ? new Error(`No mailbox for ${address}`) : null),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      mail.messages.push({ from: envelope.mailFrom.address, to, source: await text(stream) });
      done();
    },
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  return Object.assign(mail, {
    url: `smtp://app:p%40ss@${LOOPBACK}:${server.server.address().port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}

async function serve(handle) {
  const server = createServer(handle).listen(0, LOOPBACK);
  await once(server, 'listening');
  function close() {
    server.close();
    server.closeAllConnections();
  }
  return { origin: `http://${LOOPBACK}:${server.address().port}`, close };
}

/** An SMS gateway on loopback that keeps each call and answers with `status`. */
export async function startSmsGateway() {
  const gateway = { calls: [], status: 202 };
  const server = await serve(async (request, response) => {
    const { method, url, headers } = request;
    const query = Object.fromEntries(new URL(url, gateway.origin).searchParams);
    gateway.calls.push({ method, query, authorization: headers.authorization, body: await text(request) });
    response.writeHead(gateway.status).end();
  });
  return Object.assign(gateway, server);
}

/**
 * oauth2-mock-server on loopback, standing in for Google and Apple, with the `environment` that points the API
 * at it. `claims` go into the next ID tokens. `calls` holds the bodies sent to its token and revocation endpoints.
 */
export async function startIdentityProvider() {
  const [{ OAuth2Issuer, OAuth2Service }, { default: express }] = await Promise.all([
    import('oauth2-mock-server'),
    import('express'),
  ]);
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer);
  const server = await serve(express().use(express.urlencoded()).use(service.requestHandler));
  issuer.url = server.origin;

  const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const provider = {
    ...server,
    claims: {},
    revocationStatus: 200,
    calls: { token: [], revoke: [] },
    applePublicKey: appleKey.publicKey,
    environment: {
      GOOGLE_ISSUER: server.origin,
      GOOGLE_CLIENT_ID: 'google-client',
      GOOGLE_CLIENT_SECRET: 'google-secret',
      APPLE_ISSUER: server.origin,
      APPLE_TEAM_ID: 'TEAM123456',
      APPLE_KEY_ID: 'KEY1234567',
      APPLE_PRIVATE_KEY: appleKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      APPLE_SERVICES_ID: 'com.example.web',
      APPLE_BUNDLE_ID: 'com.example.app',
    },
    /** An identity token like the one that Apple's sheet gives the app on iOS. */
    appleToken: (claims) =>
      issuer.buildToken({
        scopesOrTransform: (header, payload) =>
          Object.assign(payload, { aud: 'com.example.app', sub: 'apple-person' }, claims),
      }),
  };

  service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, provider.claims));
  service.on('beforeResponse', ({ body }, request) =>
    provider.calls.token.push({ ...request.body, issuedRefreshToken: body.refresh_token }),
  );
  service.on('beforeRevoke', (response, request) => {
    provider.calls.revoke.push({ ...request.body });
    response.statusCode = provider.revocationStatus;
  });
  return provider;
}
