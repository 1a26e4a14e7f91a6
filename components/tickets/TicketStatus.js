import { t } from '../../i18n';
import StatusCapsule from '../StatusCapsule';

const TONES = { open: 'waiting', answered: 'done', closed: 'neutral' };
const ICONS = {
  account: 'person-outline',
  verification: 'shield-checkmark-outline',
  content: 'document-text-outline',
  other: 'chatbubble-outline',
};

/** A category's `{ value, label, icon }`. One that only a newer server knows shows as Other. */
export function describeCategory(category) {
  const value = ICONS[category] ? category : 'other';
  return { value, label: t(`tickets.categories.${value}`), icon: ICONS[value] };
}

export const describeStatus = (status) => (TONES[status] ? t(`tickets.statuses.${status}`) : status);

export default function TicketStatus({ status }) {
  return <StatusCapsule tone={TONES[status]} label={describeStatus(status)} />;
}
