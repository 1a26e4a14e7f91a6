import { auditEntrySchema, staffProductSchema } from '../domain/moderation';
import { describeError, t } from '../i18n';
import { showToast } from '../stores/toast';
import { haptics } from '../utils/haptics';
import { useApiList, useApiQuery } from './useApi';
import { queueWrite, usePendingWrites } from './useOutbox';

const READS = { resource: 'staffProducts', isPrivate: true, refreshOnFocus: true };

export function useStaffProduct(id) {
  return useApiQuery({ ...READS, path: `/staff/products/${id}`, schema: staffProductSchema });
}

export function useProductHistory(id) {
  return useApiList({ ...READS, path: `/staff/products/${id}/history`, item: auditEntrySchema });
}

/**
 * A moderator's writes of one `command` to one request or product. `entry` is the one still in the outbox.
 * `send` resolves to false when the write was refused, in which case `entry` says why.
 */
export function useStaffWrite(command, { id, name }) {
  const entry = usePendingWrites(command).findLast(({ payload }) => payload.id === id);

  async function send(fields, doneMessage) {
    try {
      const { outcome } = await queueWrite(command, { id, name, ...fields }, { replaces: entry?.id });
      const { status } = await outcome;
      if (status === 'failed') {
        haptics.warning();
        return false;
      }
      haptics.success();
      showToast(status === 'sent' ? doneMessage : t('staff.decision.queued', { name }));
      return true;
    } catch (error) {
      showToast(describeError(error));
      return false;
    }
  }

  return { entry, send, isUnderWay: Boolean(entry) && entry.state !== 'failed' };
}
