import { API_PREFIX } from '../../domain/media.js';
import { resumeSession } from '../accounts/sessions.js';
import { Refusal } from '../errors.js';

/** Route config for a route that needs no sign-in. Such a route never sees `request.user`. */
export const PUBLIC = { isPublic: true };

export function bearerToken(request) {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** The signed-in user behind a request, or null. */
export async function identify(request, { db, now }) {
  const token = bearerToken(request);
  return token ? resumeSession(db, { token, now: now() }) : null;
}

/** Makes every route need sign-in unless it is marked public, and every `/staff/` route a moderator. */
export function guardRoutes(app, context) {
  app.decorateRequest('user', null);
  app.addHook('onRoute', (route) => {
    if (route.config?.isPublic) return;
    const isStaffRoute = route.url.startsWith(`${API_PREFIX}/staff/`);

    async function checkAccess(request) {
      request.user = await identify(request, context);
      if (!request.user) throw new Refusal('unauthorized');
      if (isStaffRoute && !request.user.isModerator) throw new Refusal('forbidden');
    }

    route.onRequest = [route.onRequest ?? [], checkAccess].flat();
    route.schema = { ...route.schema, security: [{ session: [] }] };
  });
}
