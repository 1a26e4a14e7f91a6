import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { MINUTE_MS } from '../../domain/limits.js';
import { API_PREFIX } from '../../domain/media.js';
import { Refusal } from '../errors.js';

// Generous, because a mobile carrier puts many shoppers behind one address.
const CALLS_PER_MINUTE = 1200;
const LOOK_UPS_PER_MINUTE = 6000;
const LOOK_UP_PREFIX = 'look-up ';

const isLookUp = ({ query, routeOptions }) =>
  query.barcode !== undefined && routeOptions.url === `${API_PREFIX}/products`;

/** Whom a call counts against: the account if it carries a live session, and otherwise the address. */
export async function callerOf(request) {
  const user = await request.identify();
  return user ? `account ${user.id}` : `address ${normalizeIP(request.ip ?? '')}`;
}

/** Limits each caller's calls. Look-ups are counted apart, as is any route with a `rateLimit` of its own. */
export function limitRates(app) {
  return app.register(rateLimit, {
    timeWindow: MINUTE_MS,
    keyGenerator: async (request) => (isLookUp(request) ? LOOK_UP_PREFIX : '') + (await callerOf(request)),
    max: (request, key) => (key.startsWith(LOOK_UP_PREFIX) ? LOOK_UPS_PER_MINUTE : CALLS_PER_MINUTE),
    errorResponseBuilder: () => new Refusal('rate_limited'),
  });
}
