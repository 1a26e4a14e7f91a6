import { View } from 'react-native';
import { kindOf } from '../../domain/warning';
import { useProductHistory } from '../../hooks/useStaffProduct';
import { t } from '../../i18n';
import { formatDateTime } from '../../utils/dates';
import Button from '../Button';
import QueryView from '../QueryView';
import TimelineEntry from '../requests/TimelineEntry';
import Section from '../Section';
import Text from '../Text';
import BadgeBasis from './BadgeBasis';

const VERIFIED = { icon: 'shield-checkmark-outline', tone: 'done' };
const HIDDEN = { icon: 'eye-off-outline', tone: 'failed' };
const RESTORED = { icon: 'eye-outline', tone: 'done' };
const LOOKS = {
  'product.create': { icon: 'add', tone: 'done' },
  'product.verify': VERIFIED,
  'product.edit': { icon: 'create-outline', tone: 'accent' },
  'product.withdraw_badge': { icon: 'shield-outline', tone: 'failed' },
  'product.hide': HIDDEN,
  'product.restore': RESTORED,
  'warning.issue': { icon: 'warning-outline', tone: 'failed' },
  'warning.correct': { icon: 'create-outline', tone: 'failed' },
  'warning.lift': { icon: 'checkmark', tone: 'neutral' },
  'report.hide': HIDDEN,
  'report.restore': RESTORED,
  'report.dismiss': { icon: 'flag-outline', tone: 'neutral' },
  other: { icon: 'ellipsis-horizontal', tone: 'neutral' },
};

function HistoryEntry({ entry, isLast }) {
  const { action, moderatorName, byOperator, note, changes, checks, reason, warning, createdAt } = entry;
  const kind = action in LOOKS ? action : 'other';
  const author = byOperator ? t('staff.audit.operator') : moderatorName;
  return (
    <TimelineEntry
      {...LOOKS[kind]}
      title={t(`staff.audit.${kind}`)}
      caption={[formatDateTime(createdAt), author].filter(Boolean).join(' · ')}
      note={warning ? `${t(`staff.warning.kinds.${kindOf(warning)}`)}: ${warning.text}` : note}
      changes={changes}
      isLast={isLast}
    >
      <BadgeBasis checks={checks} reason={reason} />
      {warning?.changed.length > 0 && (
        <Text variant="caption" color="supporting">
          {t('staff.audit.changed', {
            fields: warning.changed.map((name) => t(`staff.fields.${name}`)).join(', '),
          })}
        </Text>
      )}
    </TimelineEntry>
  );
}

/** The audit record of a product, newest first. */
export default function ProductHistory({ productId }) {
  const history = useProductHistory(productId);
  const { items } = history;
  return (
    <Section card icon="time-outline" title={t('staff.product.history')}>
      <QueryView compact query={history}>
        {() => (
          <View>
            {items.length === 0 && <Text variant="supporting">{t('staff.product.noHistory')}</Text>}
            {items.map((entry, index) => (
              <HistoryEntry key={entry.id} entry={entry} isLast={index === items.length - 1} />
            ))}
          </View>
        )}
      </QueryView>
      {history.hasNextPage && (
        <Button
          compact
          variant="quiet"
          title={t('staff.product.older')}
          busy={history.isFetchingNextPage}
          onPress={() => history.fetchNextPage()}
        />
      )}
    </Section>
  );
}
