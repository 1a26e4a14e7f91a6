import { SKIN_TYPES } from '../domain/tags';
import { useSkinTags } from './useSkinTags';

/** The skin types to offer, led by the user's own when their skin profile has one. */
export function useSkinTypes() {
  const ownSkinType = useSkinTags().find((tag) => SKIN_TYPES.includes(tag));
  const others = SKIN_TYPES.filter((skinType) => skinType !== ownSkinType);
  return { ownSkinType, skinTypes: ownSkinType ? [ownSkinType, ...others] : others };
}
