export const OUTSIDE_TIMEOUT_MS = 10_000;

/** `fetch` for a provider or gateway: bounded in time, and rejecting unless the answer is a success. */
export async function callOutside(url, options) {
  const response = await fetch(url, {
    redirect: 'error',
    signal: AbortSignal.timeout(OUTSIDE_TIMEOUT_MS),
    ...options,
  });
  const body = await response.text();
  if (!response.ok) throw Object.assign(new Error('Refused'), { responseCode: response.status });
  return body;
}

/** The parts of another service's failure that may be logged. Its message can quote an address or a token. */
export function describeFailure(error) {
  return {
    reason: error.cause?.code ?? error.code ?? error.name,
    claim: error.claim,
    status: error.responseCode,
  };
}
