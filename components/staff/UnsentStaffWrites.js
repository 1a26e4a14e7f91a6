import { StyleSheet, View } from 'react-native';
import { discardWrite, usePendingWrites } from '../../hooks/useOutbox';
import { describeError, t } from '../../i18n';
import { needsUser } from '../../services/outbox/entries';
import IconButton from '../IconButton';
import Row from '../Row';
import RowGroup from '../RowGroup';

const WRITES = {
  'staff.decideRequest': ({ id, action }) => ({ action, href: `/staff/requests/${id}` }),
  'staff.addProduct': () => ({ action: 'add', href: '/staff/products/new' }),
  'staff.editProduct': ({ id }) => ({ action: 'edit', href: `/staff/products/${id}` }),
  'staff.changeWarning': ({ id, action }) => ({ action, href: `/staff/products/${id}` }),
};

function UnsentWrite({ entry }) {
  const { action, href } = WRITES[entry.command](entry.payload);
  const title = t(`staff.queue.unsent.${action}`, entry.payload);
  const look =
    entry.state === 'failed'
      ? { icon: 'alert-circle-outline', tone: 'failed', subtitle: describeError(entry.error) }
      : { icon: 'cloud-upload-outline', tone: 'waiting', subtitle: t('common.pending.waiting') };
  return (
    <View style={styles.line}>
      <View style={styles.row}>
        <Row {...look} title={title} href={href} />
      </View>
      {/* Its request or product may be gone, and with it the screen that the row opens. */}
      {needsUser(entry) && (
        <IconButton
          icon="close"
          size={32}
          label={t('staff.queue.dismiss', { title })}
          onPress={() => discardWrite(entry.id)}
        />
      )}
    </View>
  );
}

/** Decisions, edits and warnings that wait in the outbox or were refused after the moderator had moved on. */
export default function UnsentStaffWrites() {
  const entries = usePendingWrites('staff.').filter(
    // A first try that is under way would only flash by, and push the queue down as it did.
    ({ command, state, error }) => WRITES[command] && state !== 'sent' && (state !== 'sending' || error),
  );
  if (entries.length === 0) return null;
  return (
    <RowGroup>
      {entries.map((entry) => (
        <UnsentWrite key={entry.id} entry={entry} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
});
