import { View } from 'react-native';
import { useProductHistory } from '../../hooks/useStaffProduct';
import { t } from '../../i18n';
import { formatDateTime } from '../../utils/dates';
import Button from '../Button';
import QueryView from '../QueryView';
import TimelineEntry from '../requests/TimelineEntry';
import Section from '../Section';
import Text from '../Text';

const VERIFIED = { icon: 'shield-checkmark-outline', tone: 'done' };
const HIDDEN = { icon: 'eye-off-outline', tone: 'failed' };
const RESTORED = { icon: 'eye-outline', tone: 'done' };
const LOOKS = {
  'product.create': VERIFIED,
  'product.verify': VERIFIED,
  'product.edit': { icon: 'create-outline', tone: 'accent' },
  'product.withdraw_badge': { icon: 'shield-outline', tone: 'failed' },
  'product.hide': HIDDEN,
  'product.restore': RESTORED,
  'report.hide': HIDDEN,
  'report.restore': RESTORED,
  'report.dismiss': { icon: 'flag-outline', tone: 'neutral' },
  other: { icon: 'ellipsis-horizontal', tone: 'neutral' },
};

function HistoryEntry({ entry: { action, moderatorName, note, changes, createdAt }, isLast }) {
  const kind = action in LOOKS ? action : 'other';
  return (
    <TimelineEntry
      {...LOOKS[kind]}
      title={t(`staff.audit.${kind}`)}
      caption={[formatDateTime(createdAt), moderatorName].filter(Boolean).join(' · ')}
      note={note}
      changes={changes}
      isLast={isLast}
    />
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
