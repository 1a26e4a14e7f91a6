import { UNREACHABLE } from '../domain/errors.js';

const TIMEOUT_MS = 15_000;
// Enough for a megabyte at the speed of a 2G signal. The server ends an upload that has stopped moving.
const UPLOAD_TIMEOUT_MS = 300_000;

/**
 * A failed call. `code` is one of the API's, or `unreachable` when the answer was not our API's.
 * `retryAfterMs` is how long the server asked the app to wait before trying again, if it did.
 */
export class ApiError extends Error {
  constructor({ code, message = code, status, details = {}, retryAfterMs }) {
    super(message);
    Object.assign(this, { code, status, details, retryAfterMs });
  }
}

function withQuery(url, query = {}) {
  const given = Object.entries(query).filter(
    ([, value]) => value !== undefined && value !== null && value !== '',
  );
  return given.length > 0 ? `${url}?${new URLSearchParams(given)}` : url;
}

async function readReply(response, schema) {
  if (response.status === 204) return null;
  const json = await response.json();
  if (response.ok) return schema ? schema.parse(json) : json;
  const { error, ...details } = json;
  const waitSeconds = Number(response.headers.get('retry-after'));
  throw new ApiError({
    code: error.code ?? UNREACHABLE,
    message: error.message,
    status: response.status,
    details,
    retryAfterMs: waitSeconds > 0 ? waitSeconds * 1000 : undefined,
  });
}

/**
 * One HTTP call, with a time limit that covers the whole reply. Anything that is not our API's own
 * answer (no network, a timeout, a captive portal's page, a proxy's error page) is `unreachable`.
 * `onHeaders(headers)` hears of any response, a refusal too, before its body is read.
 */
export async function apiCall(
  url,
  { method, query, body, schema, token, idempotencyKey, signal, timeoutMs, onHeaders },
) {
  const isForm = body instanceof FormData;
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, timeoutMs ?? (isForm ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS));
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);

  try {
    const response = await fetch(withQuery(url, query), {
      method: method ?? 'GET',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
        ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
      signal: controller.signal,
    });
    onHeaders?.(response.headers);
    return await readReply(response, schema);
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError({ code: UNREACHABLE, message: error.message });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
