import { usePendingWrites } from '../../hooks/useOutbox';
import { describeError, t } from '../../i18n';
import Row from '../Row';
import RowGroup from '../RowGroup';

const PAGES = { 'staff.decideRequest': '/staff/requests', 'staff.editProduct': '/staff/products' };

/** Decisions and edits that wait in the outbox or were refused after the moderator had moved on. */
export default function UnsentStaffWrites() {
  const entries = usePendingWrites('staff.').filter(
    ({ command, state }) => PAGES[command] && state !== 'sent',
  );
  if (entries.length === 0) return null;
  return (
    <RowGroup>
      {entries.map(({ id, command, payload, state, error }) => (
        <Row
          key={id}
          icon={state === 'failed' ? 'alert-circle-outline' : 'cloud-upload-outline'}
          tone={state === 'failed' ? 'failed' : 'waiting'}
          title={t(`staff.queue.unsent.${payload.action ?? 'edit'}`, { name: payload.name })}
          subtitle={state === 'failed' ? describeError(error) : t('common.pending.waiting')}
          href={`${PAGES[command]}/${payload.id}`}
        />
      ))}
    </RowGroup>
  );
}
