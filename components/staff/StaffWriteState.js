import { discardWrite } from '../../hooks/useOutbox';
import { describeError, t } from '../../i18n';
import Notice from '../Notice';
import PendingWrite from '../PendingWrite';

/** A moderator's write while it waits, or why it was refused. Its form sends a refused one anew, so it has no retry. */
export default function StaffWriteState({ entry }) {
  if (entry?.state === 'sending') return null;
  if (entry?.state !== 'failed') return <PendingWrite entry={entry} />;
  return (
    <Notice
      tone="failed"
      title={t('staff.decision.failed')}
      message={describeError(entry.error)}
      action={{ title: t('staff.decision.discard'), onPress: () => discardWrite(entry.id) }}
    />
  );
}
