import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { describeError, t } from '../i18n';
import { ownerKey, readStored, removeStored, writeStored } from '../services/storage';
import { createLogger } from '../utils/logger';
import { useSession } from './useSession';

function describeIssue({ code, origin, input, minimum, maximum, params }) {
  const isList = origin === 'array';
  if (!input) return t(code === 'invalid_value' ? 'errors.field.choose' : 'errors.field.required');
  if (params?.code) return describeError(params);
  if (origin === 'number') return t('errors.field.choose');
  if (code === 'too_small')
    return t(isList ? 'errors.field.tooFew' : 'errors.field.tooShort', { count: minimum });
  if (code === 'too_big')
    return t(isList ? 'errors.field.tooMany' : 'errors.field.tooLong', { count: maximum });
  return t('errors.field.invalid');
}

/** A form checked by the same schema as the server's, with each problem put as a sentence. */
export function useSchemaForm(schema, options) {
  return useForm({ resolver: zodResolver(schema, { error: describeIssue }), ...options });
}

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
