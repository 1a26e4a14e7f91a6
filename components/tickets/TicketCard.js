import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatAge } from '../../utils/dates';
import { space } from '../../utils/theme';
import Card from '../Card';
import Icon from '../Icon';
import IconWell from '../IconWell';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';
import { describeCategory } from './categories';
import TicketStatus, { describeStatus } from './TicketStatus';

/** A ticket in a list. One that is still in the outbox has no status and no `href`. */
export default function TicketCard({
  ticket: { subject, category, status, isUnread, userName, updatedAt },
  href,
}) {
  const { label: categoryName, icon } = describeCategory(category);
  const details = [userName, categoryName, formatAge(updatedAt)].filter(Boolean);
  const spoken = [subject, status && describeStatus(status), isUnread && t('tickets.unread'), ...details];

  return (
    <Card row {...(href && { href, label: spoken.filter(Boolean).join(', ') })}>
      <IconWell icon={icon} size={44} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {subject}
        </Text>
        <Text variant="caption">{details.join(' · ')}</Text>
        {status && (
          <View style={styles.states}>
            <TicketStatus status={status} />
            {isUnread && <StatusCapsule tone="ink" label={t('tickets.unread')} />}
          </View>
        )}
      </View>
      {href && <Icon name="chevron-forward" size={18} color="chevron" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: space.xxs },
  states: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingTop: space.xs },
});
