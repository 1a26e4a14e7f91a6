import { t } from '../../i18n';
import StatusCapsule from '../StatusCapsule';

export const STATUS_TONES = {
  pending: 'waiting',
  needs_info: 'progress',
  approved: 'done',
  rejected: 'failed',
};

export const describeStatus = (status) => t(`requests.status.${status}`);

export default function RequestStatus({ status }) {
  return <StatusCapsule label={describeStatus(status)} tone={STATUS_TONES[status]} />;
}
