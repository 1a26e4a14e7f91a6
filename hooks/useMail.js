import { mailSettingsSchema } from '../domain/mail';
import { needsUser } from '../services/outbox/entries';
import { useApiQuery } from './useApi';
import { usePendingWrites } from './useOutbox';

/**
 * Whether the user gets news by email, and at which `address`. Both are undefined until known. A change that is
 * still queued appears done, unless it is `stuck`.
 */
export function useMailSettings() {
  const { data } = useApiQuery({
    resource: 'mail',
    path: '/me/mail',
    schema: mailSettingsSchema,
    isPrivate: true,
    persist: true,
    refreshOnFocus: true,
  });
  const change = usePendingWrites('mail.set').at(-1);
  return change && needsUser(change) ? { ...data, stuck: change } : { ...data, ...change?.payload };
}
