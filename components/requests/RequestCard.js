import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatAge, formatDate } from '../../utils/dates';
import { space } from '../../utils/theme';
import Card from '../Card';
import Divider from '../Divider';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';
import RequestHeading from './RequestHeading';
import RequestStatus, { describeStatus } from './RequestStatus';

export default function RequestCard({ request }) {
  const { id, name, brand, status, unread, photoUrls, createdAt, updatedAt } = request;
  const sentOn = t('requests.sentOn', { date: formatDate(createdAt) });
  const label = [name, describeStatus(status), unread && t('requests.unread'), sentOn].filter(Boolean);

  return (
    <Card href={`/requests/${id}`} label={label.join(', ')}>
      <RequestHeading photo={photoUrls[0]} name={name} brand={brand} caption={sentOn} />
      <Divider />
      <View style={styles.footer}>
        <RequestStatus status={status} />
        {unread && <StatusCapsule tone="ink" icon="notifications" label={t('requests.unread')} />}
        {!unread && updatedAt !== createdAt && (
          <Text variant="caption">{t('requests.updatedAge', { age: formatAge(updatedAt) })}</Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
