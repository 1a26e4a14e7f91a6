import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { email, text } from '../../domain/fields.js';
import { HOUR_MS } from '../../domain/limits.js';
import { callOutside } from './outsideCalls.js';
import { PROVIDER_RULES } from './providers.js';

const CLOCK_TOLERANCE_SECONDS = 30;

const discoverySchema = z.object({
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  revocation_endpoint: z.url().optional(),
  jwks_uri: z.url(),
});
const tokensSchema = z.object({ id_token: z.string(), refresh_token: z.string().optional() });
const subjectSchema = text({ max: 255 });

const discoveries = new LRUCache({
  max: 8,
  ttl: HOUR_MS,
  async fetchMethod(issuer) {
    const document = await callOutside(`${issuer}/.well-known/openid-configuration`);
    const endpoints = discoverySchema.parse(JSON.parse(document));
    return { ...endpoints, keys: createRemoteJWKSet(new URL(endpoints.jwks_uri)) };
  },
});

/** An OpenID Connect client for 'google' or 'apple'. `clientId` replaces the browser flow's. */
export function openIdClient({ settings, now }, { provider, clientId: chosenClientId }) {
  const rules = PROVIDER_RULES[provider](settings);
  const clientId = chosenClientId ?? rules.clientId;
  const discover = () => discoveries.fetch(rules.issuer);

  async function postAsClient(endpoint, fields) {
    const credentials = { client_id: clientId, client_secret: await rules.clientSecret(clientId) };
    const body = new URLSearchParams({ ...credentials, ...fields });
    return callOutside((await discover())[endpoint], { method: 'POST', body });
  }

  async function authorizeUrl({ redirectUri, state, nonce, verifier }) {
    const url = new URL((await discover()).authorization_endpoint);
    url.search = new URLSearchParams({
      client_id: clientId,
      redirect_uri: redirectUri,
      response_type: 'code',
      scope: 'openid email',
      state,
      nonce,
      ...rules.authorizeFields(verifier),
    });
    return url.href;
  }

  async function exchangeCode({ code, redirectUri, verifier }) {
    const reply = await postAsClient('token_endpoint', {
      grant_type: 'authorization_code',
      code,
      ...(redirectUri && { redirect_uri: redirectUri }),
      ...rules.exchangeFields(verifier),
    });
    const tokens = tokensSchema.parse(JSON.parse(reply));
    return { idToken: tokens.id_token, refreshToken: tokens.refresh_token };
  }

  async function verifyIdToken(idToken, nonce) {
    const { payload } = await jwtVerify(idToken, (await discover()).keys, {
      algorithms: ['RS256'],
      issuer: rules.acceptedIssuers,
      audience: clientId,
      requiredClaims: ['exp', 'sub'],
      currentDate: new Date(now()),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    if (payload.nonce !== nonce) throw new errors.JWTClaimValidationFailed('Unexpected nonce', {}, 'nonce');
    const verifiedEmail = rules.vouchesForEmail(payload) ? email.safeParse(payload.email).data : undefined;
    return { provider, subject: subjectSchema.parse(payload.sub), verifiedEmail };
  }

  const revoke = (token) => postAsClient('revocation_endpoint', { token, token_type_hint: 'refresh_token' });

  return { clientId, authorizeUrl, exchangeCode, verifyIdToken, revoke };
}
