import { useMemo } from 'react';
import { mediaSource } from '../services/media';

/** A source that stays the same object between renders, since a new one makes the picture load again. */
export function useMediaSource(url, { thumbnail, isPrivate } = {}) {
  return useMemo(() => mediaSource(url, { thumbnail, isPrivate }), [url, thumbnail, isPrivate]);
}
