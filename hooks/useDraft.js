import { useCallback, useEffect, useState } from 'react';
import { ownerKey, readStored, removeStored, writeStored } from '../services/storage';
import { createLogger } from '../utils/logger';
import { useSession } from './useSession';

const log = createLogger('draft');
const noteFailure = (error) => log.error('A draft could not be read or saved', error);

/**
 * Unsent text of the signed-in user, kept across restarts. `draft` is what was stored when the screen
 * opened, or null: build the form once `isLoaded`. `schema` must not change between renders.
 */
export function useDraft(name, schema) {
  const { user } = useSession();
  const key = user && ownerKey(user.id, `draft/${name}`);
  const [loaded, setLoaded] = useState({});

  useEffect(() => {
    if (!key) return undefined;
    let isCurrent = true;
    readStored(key, schema)
      .catch(noteFailure)
      .then((draft = null) => isCurrent && setLoaded({ key, draft }));
    return () => {
      isCurrent = false;
    };
  }, [key, schema]);

  const saveDraft = useCallback(async (value) => key && writeStored(key, value).catch(noteFailure), [key]);
  const clearDraft = useCallback(async () => key && removeStored(key).catch(noteFailure), [key]);
  const isLoaded = loaded.key === key;
  return { isLoaded, draft: isLoaded ? loaded.draft : null, saveDraft, clearDraft };
}
