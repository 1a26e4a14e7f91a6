import { useMemo } from 'react';
import { skinTags } from '../domain/skinProfile';
import { useSkinProfile } from './useSkinProfile';

/** The tags that rank the user's recommendations. Empty for a guest. */
export function useSkinTags() {
  const { skinType, concerns } = useSkinProfile().profile ?? {};
  return useMemo(() => skinTags({ skinType, concerns }), [skinType, concerns]);
}
