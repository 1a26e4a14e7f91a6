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
import PendingWrite from '../PendingWrite';
import Pressable from '../Pressable';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';
import ReportedContent from './ReportedContent';

const ICONS = { review: 'chatbubble-outline', product: 'cube-outline', seller: 'storefront-outline' };
const DECISIONS = { open: ['dismiss', 'hide'], actioned: ['restore'] };

const reasonName = (reason) => t(`reports.reason.${reason}`);

/** One reported thing in the staff queue. `onDecide(decision)` follows a press on one of its buttons. */
export default function ReportCaseCard({ reportCase, onDecide }) {
  const { id, targetType, targetId, status, autoHidden, since, product, current, reasons, notes } =
    reportCase;
  const pending = usePendingDecision(id);
  const name = product?.name ?? current.title;
  const title = t(`reports.queue.target.${targetType}`, { name });
  const age = t(`reports.queue.since.${status}`, { age: formatAge(since) });
  const href = product ? `/product/${product.id}/reviews` : `/${targetType}/${targetId}`;

  return (
    <Card role="article">
      <Pressable label={`${title}, ${age}`} href={href} style={styles.heading}>
        <ItemLine leading={<IconWell icon={ICONS[targetType]} size={40} />} title={title}>
          <Text variant="caption">{age}</Text>
        </ItemLine>
      </Pressable>
      <CapsuleRow>
        {autoHidden && (
          <StatusCapsule tone="failed" icon="eye-off-outline" label={t('reports.queue.autoHidden')} />
        )}
        {reasons.map(({ reason, count }) => (
          <StatusCapsule
            key={reason}
            plain
            label={t('reports.queue.reasonCount', { reason: reasonName(reason), count })}
          />
        ))}
      </CapsuleRow>
      <ReportedContent reportCase={reportCase} />
      {notes.map((report) => (
        <Text key={report.id} variant="note">
          {t('reports.queue.note', { reason: reasonName(report.reason), note: report.note })}
        </Text>
      ))}
      {pending ? (
        <PendingWrite entry={pending} />
      ) : (
        <ButtonRow>
          {DECISIONS[status].map((decision) => (
            <Button
              key={decision}
              grow
              compact
              variant={decision === 'hide' ? 'danger' : 'secondary'}
              title={t(`reports.queue.${decision}`)}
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
