import { useState } from 'react';
import { queueWrite, useWriteDone } from '../../hooks/useOutbox';
import { useStaffTicket, useTicketWrites } from '../../hooks/useTickets';
import { describeError, t } from '../../i18n';
import { showToast } from '../../stores/toast';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import Notice from '../Notice';
import PendingWrite from '../PendingWrite';
import ThreadScreen from './ThreadScreen';

function describeAuthor({ isFromStaff, authorName: name }) {
  if (!isFromStaff) return { author: name, isOwnSide: false };
  return {
    author: t(name ? 'tickets.thread.staffMember' : 'tickets.thread.support', { name }),
    isOwnSide: true,
  };
}

function CloseTicket({ ticket }) {
  // The version that was on screen when the question was put: a message may arrive behind the sheet.
  const [seenVersion, setSeenVersion] = useState(null);
  const [isAsking, setIsAsking] = useState(false);
  const [closing] = useTicketWrites('ticket.close', ticket.id);

  useWriteDone(({ entry, status }) => {
    if (entry.command === 'ticket.close' && status === 'settled') showToast(t('tickets.staff.changed'));
  });

  function ask() {
    setSeenVersion(ticket.version);
    setIsAsking(true);
  }

  const close = () =>
    queueWrite('ticket.close', { ticketId: ticket.id, version: seenVersion }).catch((error) =>
      showToast(describeError(error)),
    );

  if (closing) return <PendingWrite entry={closing} />;
  if (ticket.status === 'closed')
    return <Notice icon="lock-closed-outline" message={t('tickets.staff.closed')} />;
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="checkmark-done-outline"
        title={t('tickets.staff.close')}
        onPress={ask}
      />
      <ConfirmSheet
        visible={isAsking}
        title={t('tickets.staff.closeTitle')}
        message={t('tickets.staff.closeMessage')}
        confirmTitle={t('tickets.staff.closeConfirm')}
        onConfirm={close}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

export default function StaffThread({ id }) {
  const thread = useStaffTicket(id);
  return (
    <ThreadScreen
      thread={thread}
      backTo="/staff"
      canReply={thread.query.data?.status !== 'closed'}
      describeAuthor={describeAuthor}
    >
      {(ticket) => <CloseTicket ticket={ticket} />}
    </ThreadScreen>
  );
}
