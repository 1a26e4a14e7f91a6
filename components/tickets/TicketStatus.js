import { t } from '../../i18n';
import StatusCapsule from '../StatusCapsule';

const TONES = { open: 'waiting', answered: 'done', closed: 'neutral' };

export const describeStatus = (status) => (TONES[status] ? t(`tickets.statuses.${status}`) : status);

export default function TicketStatus({ status }) {
  return <StatusCapsule tone={TONES[status]} label={describeStatus(status)} />;
}
