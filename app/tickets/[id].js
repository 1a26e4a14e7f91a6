import { useLocalSearchParams } from 'expo-router';
import Text from '../../components/Text';
import ThreadScreen from '../../components/tickets/ThreadScreen';
import TicketsSignIn from '../../components/tickets/TicketsSignIn';
import { useSession } from '../../hooks/useSession';
import { useTicket } from '../../hooks/useTickets';
import { t } from '../../i18n';

const FOOTNOTES = { open: 'tickets.thread.waiting', closed: 'tickets.thread.closed' };

const describeAuthor = ({ isFromStaff }) => ({
  author: t(isFromStaff ? 'tickets.thread.support' : 'tickets.thread.you'),
  isOwnSide: !isFromStaff,
});

function OwnThread({ id }) {
  return (
    <ThreadScreen canReply thread={useTicket(id)} backTo="/tickets" describeAuthor={describeAuthor}>
      {({ status }) =>
        FOOTNOTES[status] && (
          <Text variant="caption" align="center">
            {t(FOOTNOTES[status])}
          </Text>
        )
      }
    </ThreadScreen>
  );
}

export default function TicketScreen() {
  const { id } = useLocalSearchParams();
  const { user } = useSession();
  return user ? <OwnThread id={id} /> : <TicketsSignIn />;
}
