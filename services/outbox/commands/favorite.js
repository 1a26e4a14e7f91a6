import { z } from 'zod';
import { favoriteTarget } from '../../../domain/favorite.js';

export const favoriteCommands = {
  'favorite.set': {
    // `target` is the product or article as the shopper saw it, so that Favorites can list it before it is sent.
    schema: favoriteTarget.extend({ isSaved: z.boolean(), target: z.looseObject({}) }),
    subject: ({ targetType, targetId }) => `favorite:${targetType}:${targetId}`,
    request: ({ targetType, targetId, isSaved }) => ({
      method: isSaved ? 'PUT' : 'DELETE',
      path: `/favorites/${targetType}/${targetId}`,
    }),
    affects: ['favorites'],
    replacesEarlier: true,
  },
};
