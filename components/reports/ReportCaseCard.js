import { StyleSheet } from 'react-native';
import { usePendingDecision } from '../../hooks/useReports';
import { t } from '../../i18n';
import { formatAge } from '../../utils/dates';
import { sizes } from '../../utils/theme';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import CapsuleRow from '../CapsuleRow';
import Card from '../Card';
import IconWell from '../IconWell';
import ItemLine from '../ItemLine';
import Notice from '../Notice';
import PendingWrite from '../PendingWrite';
import Pressable from '../Pressable';
import AccountLink from '../staffUsers/AccountLink';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';
import ReportedContent from './ReportedContent';

const ICONS = { review: 'chatbubble-outline', product: 'cube-outline', seller: 'storefront-outline' };

const reasonName = (reason) => t(`reports.reason.${reason}`);

// Each button's decision and the key of its title. Where readers cannot see a review now, the titles say so.
function buttonsFor({ status, heldFor, isRewritten, canUndo }) {
  if (status === 'actioned') return { restore: 'restore' };
  if (status === 'dismissed') return canUndo ? { undo: 'undo' } : {};
  return {
    dismiss: heldFor || isRewritten ? 'publish' : 'dismiss',
    hide: isRewritten ? 'keepHidden' : 'hide',
  };
}

function Findings({ reportCase: { autoHidden, heldFor, isRewritten, hideReason, reasons } }) {
  return (
    <CapsuleRow>
      {autoHidden && (
        <StatusCapsule tone="failed" icon="eye-off-outline" label={t('reports.queue.autoHidden')} />
      )}
      {Boolean(heldFor) && (
        <StatusCapsule
          tone="waiting"
          icon="pause-circle-outline"
          label={t(`reports.queue.held.${heldFor}`)}
        />
      )}
      {isRewritten && (
        <StatusCapsule tone="progress" icon="create-outline" label={t('reports.queue.rewritten')} />
      )}
      {Boolean(hideReason) && (
        <StatusCapsule
          tone="failed"
          icon="eye-off-outline"
          label={t('reports.queue.hideReason', { reason: reasonName(hideReason) })}
        />
      )}
      {reasons.map(({ reason, count }) => (
        <StatusCapsule
          key={reason}
          plain
          label={t('reports.queue.reasonCount', { reason: reasonName(reason), count })}
        />
      ))}
    </CapsuleRow>
  );
}

function describeReporter({ reason, upheld, dismissed }, position) {
  const record = t(upheld + dismissed > 0 ? 'reports.queue.record' : 'reports.queue.firstReport', {
    upheld,
    dismissed,
  });
  return t('reports.queue.reporter', { number: position + 1, reason: reasonName(reason), record });
}

/** One reported thing in the staff queue. `onDecide(decision)` follows a press on one of its buttons. */
export default function ReportCaseCard({ reportCase, onDecide }) {
  const { id, targetType, targetId, status, since, product, current, notes, reporters, authorId, isOwn } =
    reportCase;
  const pending = usePendingDecision(id);
  const title = t(`reports.queue.target.${targetType}`, { name: product?.name ?? current.title });
  const age = t(`reports.queue.since.${status}`, { age: formatAge(since) });
  const href = product ? `/product/${product.id}/reviews` : `/staff/${targetType}s/${targetId}`;
  // The buttons stay while a decision is on its way, so that the card keeps its size under a second tap.
  const isUnderWay = Boolean(pending) && !pending.error && pending.state !== 'stale';

  return (
    <Card role="article">
      <Pressable label={`${title}, ${age}`} href={href} style={styles.heading}>
        <ItemLine leading={<IconWell icon={ICONS[targetType]} size={40} />} title={title}>
          <Text variant="caption">{age}</Text>
        </ItemLine>
      </Pressable>
      <Findings reportCase={reportCase} />
      <ReportedContent reportCase={reportCase} />
      {notes.map((report) => (
        <Text key={report.id} variant="note">
          {t('reports.queue.note', { reason: reasonName(report.reason), note: report.note })}
        </Text>
      ))}
      {reporters.length > 0 && <Text variant="caption">{reporters.map(describeReporter).join('\n')}</Text>}
      <AccountLink userId={authorId} />
      {isOwn && <Notice message={t('errors.own_case')} />}
      {pending && !isUnderWay && <PendingWrite entry={pending} />}
      {!isOwn && (!pending || isUnderWay) && (
        <ButtonRow>
          {Object.entries(buttonsFor(reportCase)).map(([decision, name]) => (
            <Button
              key={decision}
              grow
              compact
              variant={decision === 'hide' ? 'danger' : 'secondary'}
              title={t(`reports.queue.${name}`)}
              busy={pending?.payload.decision === decision}
              disabled={isUnderWay}
              onPress={() => onDecide(decision)}
            />
          ))}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touch },
});
