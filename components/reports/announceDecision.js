import { describeError, t } from '../../i18n';
import { showToast } from '../../stores/toast';

/** Tells a moderator how the write that they are `queuing` ends. Resolves to whether it was sent or is waiting. */
export async function announceDecision(queuing, doneMessage) {
  const { status, error } = await queuing.then(
    ({ outcome }) => outcome,
    (failure) => ({ error: failure }),
  );
  const message = { sent: doneMessage, waiting: t('reports.queue.queued') }[status];
  showToast(message ?? describeError(error));
  return Boolean(message);
}
