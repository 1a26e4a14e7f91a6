import { useState } from 'react';
import { useOnline } from '../hooks/useApi';
import { discardWrite, retryWrite } from '../hooks/useOutbox';
import { describeError, t } from '../i18n';
import ConfirmSheet from './ConfirmSheet';
import Notice from './Notice';

function describe(entry, { isOnline, refusal }) {
  if (entry.state === 'failed') {
    return {
      tone: 'failed',
      title: t('common.pending.failed'),
      message: refusal ?? describeError(entry.error),
    };
  }
  if (entry.state === 'stale') {
    return {
      tone: 'waiting',
      title: t('common.pending.confirm'),
      message: t('common.pending.confirmMessage'),
    };
  }
  if (entry.state === 'held') {
    const message = t('common.pending.heldMessage');
    return { tone: 'waiting', icon: 'create-outline', title: t('common.pending.held'), message };
  }
  if (entry.state === 'sending') {
    const { uploaded = 0, photoCount } = entry;
    const message = photoCount > 0 && t('common.pending.photos', { uploaded, count: photoCount });
    return { tone: 'progress', icon: 'cloud-upload-outline', title: t('common.pending.sending'), message };
  }
  const message = t(isOnline ? 'common.pending.waitingOnline' : 'common.pending.waitingOffline');
  return { tone: 'waiting', title: t('common.pending.waiting'), message };
}

/**
 * Where an outbox entry stands, with what can be done about it. Nothing once it is sent, or with no entry.
 * `refusal` explains a refusal that trying again cannot mend. `discard` is `{ message, run }`, for a write that
 * takes more than removing from the device.
 */
export default function PendingWrite({ entry, refusal, discard, onEdit, style }) {
  const isOnline = useOnline();
  const [isAsking, setIsAsking] = useState(false);
  if (!entry || entry.state === 'sent') return null;

  const canRetry = !refusal && (entry.state !== 'waiting' || (isOnline && entry.error));
  const actions = [
    canRetry && {
      title: t(['stale', 'held'].includes(entry.state) ? 'common.pending.send' : 'common.retry'),
      onPress: () => retryWrite(entry.id),
    },
    onEdit && { title: t('common.edit'), onPress: onEdit },
    { title: t('common.discard'), onPress: () => setIsAsking(true) },
  ];

  return (
    <>
      <Notice
        {...describe(entry, { isOnline, refusal })}
        actions={entry.state === 'sending' ? [] : actions}
        style={style}
      />
      <ConfirmSheet
        visible={isAsking}
        destructive
        title={t('common.pending.discardTitle')}
        message={
          discard?.message ??
          t(entry.mayHaveArrived ? 'common.pending.discardUnsure' : 'common.pending.discardMessage')
        }
        confirmTitle={t('common.discard')}
        onConfirm={discard?.run ?? (() => discardWrite(entry.id))}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
