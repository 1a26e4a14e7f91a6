import { z } from 'zod';
import { endSession } from '../accounts/sessions.js';
import { bearerToken } from '../http/access.js';
import { codeRoutes } from './codeRoutes.js';
import { providerRoutes } from './providerRoutes.js';

export function authRoutes(app, context) {
  codeRoutes(app, context);
  providerRoutes(app, context);

  app.post(
    '/auth/sign-out',
    { schema: { summary: "Revoke the caller's session", response: { 204: z.null() } } },
    async (request, reply) => {
      await endSession(context.db, bearerToken(request));
      return reply.code(204).send(null);
    },
  );
}
