import { useMemo } from 'react';
import { skinProfileSchema, skinTags } from '../domain/skinProfile';
import { SKIN_TYPES } from '../domain/tags';
import { needsUser } from '../services/outbox/entries';
import { useApiQuery } from './useApi';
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

/** The tags that rank the user's recommendations. Empty for a guest. */
export function useSkinTags() {
  const { skinType, concerns } = useSkinProfile().profile ?? {};
  return useMemo(() => skinTags({ skinType, concerns }), [skinType, concerns]);
}

/** The skin types to offer, led by the user's own when their skin profile has one. */
export function useSkinTypes() {
  const ownSkinType = useSkinTags().find((tag) => SKIN_TYPES.includes(tag));
  const others = SKIN_TYPES.filter((skinType) => skinType !== ownSkinType);
  return { ownSkinType, skinTypes: ownSkinType ? [ownSkinType, ...others] : others };
}
