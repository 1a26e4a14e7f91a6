import { router } from 'expo-router';
import { formatDate } from '../../utils/dates';
import Card from '../Card';
import PendingWrite from '../PendingWrite';
import RequestHeading from './RequestHeading';

/** A submission or reply that is still in the outbox, with its state and what can be done about it. */
export default function UnsentRequestCard({ entry }) {
  const { id, name, brand, photos } = entry.payload;
  const formHref =
    entry.command === 'request.edit' ? `/requests/${id}/edit` : `/requests/new?entry=${entry.id}`;
  return (
    <Card>
      <RequestHeading
        photo={photos[0]}
        name={name}
        brand={brand}
        caption={formatDate(entry.createdAt)}
        opens={false}
      />
      <PendingWrite entry={entry} onEdit={() => router.push(formHref)} />
    </Card>
  );
}
