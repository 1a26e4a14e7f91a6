import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { digest } from './secrets.js';

const isTrue = (claim) => claim === true || claim === 'true';

/** What differs between Google and Apple. `clientId` is the one for the browser flow. */
export const PROVIDER_RULES = {
  google: (settings) => ({
    issuer: settings.GOOGLE_ISSUER,
    acceptedIssuers: [settings.GOOGLE_ISSUER, new URL(settings.GOOGLE_ISSUER).host],
    clientId: settings.GOOGLE_CLIENT_ID,
    clientSecret: () => settings.GOOGLE_CLIENT_SECRET,
    authorizeFields: (verifier) => ({
      prompt: 'select_account',
      code_challenge: digest(verifier),
      code_challenge_method: 'S256',
    }),
    exchangeFields: (verifier) => ({ code_verifier: verifier }),
    // Google checked any other address only once, and it may have changed hands since.
    vouchesForEmail: (claims) =>
      isTrue(claims.email_verified) && Boolean(claims.hd || /@gmail\.com$/i.test(claims.email)),
  }),

  apple: (settings) => ({
    issuer: settings.APPLE_ISSUER,
    acceptedIssuers: [settings.APPLE_ISSUER],
    clientId: settings.APPLE_SERVICES_ID,
    clientSecret: (clientId) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
        .setIssuer(settings.APPLE_TEAM_ID)
        .setSubject(clientId)
        .setAudience(settings.APPLE_ISSUER)
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(createPrivateKey(settings.APPLE_PRIVATE_KEY)),
    // Apple posts its answer whenever a scope is asked for, and takes no PKCE verifier.
    authorizeFields: () => ({ response_mode: 'form_post' }),
    exchangeFields: () => ({}),
    vouchesForEmail: (claims) => isTrue(claims.email_verified),
  }),
};
