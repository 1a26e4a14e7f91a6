import { API_PREFIX } from '../../domain/media.js';
import { resumeSession } from '../accounts/sessions.js';
import { Refusal } from '../errors.js';

/** Route config for a route that needs no sign-in. Such a route never sees `request.user`. */
export const PUBLIC = { isPublic: true };

export function bearerToken(request) {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/**
 * Makes every route need sign-in unless it is marked public, and every `/staff/` route a moderator.
 * On any route, `request.identify()` gives the signed-in user or null, and reads the session only once.
 */
export function guardRoutes(app, { db, now }) {
  app.decorateRequest('user', null);
  app.decorateRequest('identity', null);
  app.decorateRequest('identify', function identify() {
    const token = bearerToken(this);
    return token ? (this.identity ??= resumeSession(db, { token, now: now() })) : null;
  });
  app.addHook('onRoute', (route) => {
    if (route.config?.isPublic) return;
    const isStaffRoute = route.url.startsWith(`${API_PREFIX}/staff/`);

    async function checkAccess(request) {
      request.user = await request.identify();
      if (!request.user) throw new Refusal('unauthorized');
      if (isStaffRoute && !request.user.isModerator) throw new Refusal('forbidden');
    }

    route.onRequest = [route.onRequest ?? [], checkAccess].flat();
    route.schema = { ...route.schema, security: [{ session: [] }] };
  });
}
