import { skinProfileSchema } from '../domain/skinProfile';
import { needsUser } from '../services/outbox/entries';
import { useApiQuery } from './useApiQuery';
import { usePendingWrites } from './useOutbox';

const CHANGE_OF = {
  'skin.answer': (answer) => answer,
  'skin.eraseFaceTraits': () => ({ faceTraits: null }),
};

/**
 * The user's skin profile with their unsent changes laid over it, once `query` has data.
 * `stuckWrites` are changes that will not be sent until the user acts.
 */
export function useSkinProfile() {
  const query = useApiQuery({
    resource: 'skinProfile',
    path: '/me/skin-profile',
    schema: skinProfileSchema,
    isPrivate: true,
    persist: true,
  });
  const writes = usePendingWrites('skin.');
  const changes = writes
    .filter((entry) => !needsUser(entry))
    .map(({ command, payload }) => CHANGE_OF[command](payload));
  return {
    query,
    profile: query.data && Object.assign({}, query.data, ...changes),
    stuckWrites: writes.filter(needsUser),
  };
}
