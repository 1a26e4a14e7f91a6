import { z } from 'zod';
import { region } from '../../../domain/fields.js';
import { displayName } from '../../../domain/profile.js';

// Each field is its own subject, so a slow photo never holds up a new name.
const changeOf = (field, command) => ({
  subject: () => `profile/${field}`,
  request: (body) => ({ method: 'PATCH', path: '/me', body }),
  affects: ['me', 'reviews'],
  replacesEarlier: true,
  ...command,
});

export const profileCommands = {
  'profile.name': changeOf('name', { schema: z.object({ displayName }) }),
  'profile.region': changeOf('region', { schema: z.object({ region }), affects: ['me'] }),
  'profile.avatar': changeOf('avatar', {
    schema: z.object({ photo: z.string().nullable() }),
    photos: ({ photo }) => (photo ? [photo] : []),
    request: (payload, [avatarUrl = null] = []) => ({ method: 'PATCH', path: '/me', body: { avatarUrl } }),
  }),
};
