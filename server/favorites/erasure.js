import { removeFavorites } from './store.js';

export function eraseFavoritesOf(trx, { userId }) {
  return removeFavorites(trx, { userId });
}
