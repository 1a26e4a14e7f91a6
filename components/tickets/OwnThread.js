import { useTicket } from '../../hooks/useTickets';
import { t } from '../../i18n';
import Text from '../Text';
import ThreadScreen from './ThreadScreen';

const FOOTNOTES = { open: 'tickets.thread.waiting', closed: 'tickets.thread.closed' };

const describeAuthor = ({ isFromStaff }) => ({
  author: t(isFromStaff ? 'tickets.thread.support' : 'tickets.thread.you'),
  isOwnSide: !isFromStaff,
});

export default function OwnThread({ id }) {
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
