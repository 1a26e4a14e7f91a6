import { useState } from 'react';
import { queueWrite, useWriteDone } from '../../hooks/useOutbox';
import { useStaffTicket, useTicketWrites } from '../../hooks/useTickets';
import { t } from '../../i18n';
import { showToast, toastError } from '../../stores/toast';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import Notice from '../Notice';
import PendingWrite from '../PendingWrite';
import AccountLink from '../staffUsers/AccountLink';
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

  function ask() {
    setSeenVersion(ticket.version);
    setIsAsking(true);
  }

  const close = () =>
    queueWrite('ticket.close', { ticketId: ticket.id, version: seenVersion }).catch((error) =>
      toastError(error),
    );

  if (ticket.isOwnCase) return <Notice icon="people-outline" message={t('errors.own_case')} />;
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

function Sender({ ticket: { userId, review } }) {
  const reviewTitle = review?.status === 'visible' ? 'tickets.staff.review' : 'tickets.staff.reviewHidden';
  return (
    <>
      {review && <Notice icon="star-outline" title={t(reviewTitle, review)} message={review.text} />}
      <AccountLink userId={userId} variant="secondary" />
    </>
  );
}

export default function StaffThread({ id }) {
  const thread = useStaffTicket(id);
  const { status, isOwnCase } = thread.query.data ?? {};

  useWriteDone(({ entry: { command }, error, reply }) => {
    if (command === 'ticket.close' && error?.code === 'stale_version') showToast(t('tickets.staff.changed'));
    if (command === 'ticket.answer' && reply?.status === 'open') showToast(t('tickets.staff.stillOpen'));
  });

  return (
    <ThreadScreen
      thread={thread}
      backTo="/staff"
      canReply={status !== 'closed' && !isOwnCase}
      intro={(ticket) => <Sender ticket={ticket} />}
      describeAuthor={describeAuthor}
    >
      {(ticket) => <CloseTicket ticket={ticket} />}
    </ThreadScreen>
  );
}
