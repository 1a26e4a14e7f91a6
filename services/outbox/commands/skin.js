import { z } from 'zod';
import { answersSchema } from '../../../domain/skinProfile.js';

export const skinCommands = {
  // One question a write, so that a changed answer replaces only its own unsent one.
  'skin.answer': {
    schema: answersSchema,
    subject: (answer) => `skin:${Object.keys(answer)}`,
    request: (answer) => ({ method: 'PATCH', path: '/me/skin-profile', body: answer }),
    affects: ['skinProfile', 'me', 'points'],
    replacesEarlier: true,
  },
  'skin.eraseFaceTraits': {
    schema: z.object({}),
    subject: () => 'skin:faceTraits',
    request: () => ({ method: 'DELETE', path: '/me/face-traits' }),
    affects: ['skinProfile'],
    replacesEarlier: true,
  },
};
