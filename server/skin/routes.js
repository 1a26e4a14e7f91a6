import { z } from 'zod';
import { answersSchema, faceTraitsSchema, skinProfileSchema } from '../../domain/skinProfile.js';
import { write } from '../http/write.js';
import { saveAnswers, saveFaceTraits } from './service.js';
import { changeSkinProfile, readSkinProfile } from './store.js';

// No write replies with the profile: its receipt would keep a copy after the user had changed or erased it.
export function skinRoutes(app, context) {
  app.get(
    '/me/skin-profile',
    { schema: { summary: 'Your skin profile', response: { 200: skinProfileSchema } } },
    ({ user }) => readSkinProfile(context.db, user.id),
  );

  app.patch(
    '/me/skin-profile',
    {
      schema: {
        summary: 'Save one or more answers',
        body: answersSchema,
        response: { 200: z.object({ pointsAwarded: z.number() }) },
      },
    },
    write(context, ({ trx, user, body, now }) => saveAnswers(trx, { userId: user.id, answers: body, now })),
  );

  app.put(
    '/me/face-traits',
    { schema: { summary: 'Keep the traits accepted from a face analysis', body: faceTraitsSchema } },
    write(context, ({ trx, user, body, now }) => saveFaceTraits(trx, { user, faceTraits: body, now })),
  );

  app.delete(
    '/me/face-traits',
    { schema: { summary: 'Erase your face traits, in any region' } },
    write(context, ({ trx, user, now }) =>
      changeSkinProfile(trx, { userId: user.id, changes: { faceTraits: null }, now }),
    ),
  );
}
