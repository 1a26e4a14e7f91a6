import { AppleAuthenticationScope, isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { nonceSchema } from '../../domain/signIn';
import { sessionSchema } from '../../domain/user';
import { ApiError, apiUrl, callApi } from '../api';
import { returnUrl, visitProvider } from './browser';
import { readVerifier, saveVerifier } from './progress';

const sha256 = (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
const askForSession = (path, body) => callApi(path, { method: 'POST', body, schema: sessionSchema });

async function showAppleSheet(nonce) {
  try {
    return await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: await sha256(nonce),
    });
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw new ApiError({ code: 'sign_in_failed', message: error.message });
  }
}

async function signInThroughAppleSheet(region) {
  const { nonce } = await callApi('/auth/apple/nonce', { method: 'POST', schema: nonceSchema });
  const credential = await showAppleSheet(nonce);
  if (!credential) return {};
  const { identityToken, authorizationCode } = credential;
  const body = { identityToken, authorizationCode, nonce, region: region ?? undefined };
  return { session: await askForSession('/auth/apple/verify', body) };
}

async function signInThroughBrowser(provider, region) {
  const verifier = randomUUID() + randomUUID();
  await saveVerifier(verifier);
  const query = new URLSearchParams({ returnUrl: returnUrl(), challenge: await sha256(verifier) });
  if (region) query.set('region', region);
  return { answer: await visitProvider(`${apiUrl(`/auth/${provider}/start`)}?${query}`) };
}

/**
 * Takes the shopper to Google or Apple. Resolves with a `session` from Apple's own sheet on iOS, with the
 * `answer` that a browser brought back, or with neither when they backed out.
 */
export async function beginProviderSignIn({ provider, region }) {
  const hasSheet = provider === 'apple' && (await isAvailableAsync());
  return hasSheet ? signInThroughAppleSheet(region) : signInThroughBrowser(provider, region);
}

/** Trades the handoff code in a browser's answer for a session. Only the device that began can. */
export async function redeemHandoff(handoff) {
  const verifier = await readVerifier();
  if (!verifier) throw new ApiError({ code: 'sign_in_failed' });
  return askForSession('/auth/handoff', { handoff, verifier });
}
