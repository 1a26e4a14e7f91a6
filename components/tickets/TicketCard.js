import { t } from '../../i18n';
import { formatAge } from '../../utils/dates';
import CapsuleRow from '../CapsuleRow';
import Card from '../Card';
import IconWell from '../IconWell';
import ItemLine from '../ItemLine';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';
import TicketStatus, { describeCategory, describeStatus } from './TicketStatus';

/** A ticket in a list. One that is still in the outbox has no status and no `href`. */
export default function TicketCard({
  ticket: { subject, category, status, isUnread, userName, updatedAt, waitingSince },
  href,
}) {
  const { label: categoryName, icon } = describeCategory(category);
  const details = [
    userName,
    categoryName,
    formatAge((status === 'open' && waitingSince) || updatedAt),
  ].filter(Boolean);
  const unread = t(status === 'closed' ? 'tickets.closedUnread' : 'tickets.unread');
  const spoken = [subject, status && describeStatus(status), isUnread && unread, ...details];

  return (
    <Card {...(href && { href, label: spoken.filter(Boolean).join(', ') })}>
      <ItemLine leading={<IconWell icon={icon} size={44} />} title={subject} opens={Boolean(href)}>
        <Text variant="caption">{details.join(' · ')}</Text>
        {status && (
          <CapsuleRow>
            <TicketStatus status={status} />
            {isUnread && <StatusCapsule tone="ink" icon="notifications" label={unread} />}
          </CapsuleRow>
        )}
      </ItemLine>
    </Card>
  );
}
