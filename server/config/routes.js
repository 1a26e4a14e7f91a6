import { z } from 'zod';
import { configSchema } from '../../domain/config.js';
import { PUBLIC } from '../http/access.js';
import { offeredMethods } from './signInMethods.js';
import { readConfig } from './store.js';

export function configRoutes(app, { db, settings }) {
  app.get(
    '/health',
    {
      config: { ...PUBLIC, rateLimit: false },
      schema: { summary: 'Is the API up?', response: { 204: z.null() } },
    },
    (request, reply) => reply.code(204).send(null),
  );

  app.get(
    '/config',
    { config: PUBLIC, schema: { summary: 'Remote config', response: { 200: configSchema } } },
    async () => {
      const config = await readConfig(db);
      return { ...config, signInMethods: offeredMethods(config, settings) };
    },
  );
}
