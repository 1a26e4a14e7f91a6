import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatAge, formatDate } from '../../utils/dates';
import { space } from '../../utils/theme';
import Divider from '../Divider';
import Notice from '../Notice';
import RequestSummary from '../requests/RequestSummary';
import AccountLink from '../staffUsers/AccountLink';
import Text from '../Text';

function describeRecord({ approved, rejected }) {
  return approved + rejected === 0
    ? t('staff.sender.noRecord')
    : t('staff.sender.record', { approved, rejected });
}

/** What was sent and by whom, how their earlier requests ended, and earlier rejections of this barcode. */
export default function RequestFacts({ request }) {
  const { userId, sender, rejections, peopleCount, createdAt } = request;
  return (
    <>
      <RequestSummary request={request}>
        <Divider />
        <View style={styles.line}>
          <View style={styles.words}>
            <Text variant="label">{t('staff.sender.sentBy', { name: sender.displayName })}</Text>
            <Text variant="caption">{describeRecord(sender)}</Text>
            <Text variant="caption">
              {t('staff.queue.people', { count: peopleCount })} · {formatAge(createdAt)}
            </Text>
          </View>
          <AccountLink userId={userId} style={styles.link} />
        </View>
      </RequestSummary>
      {rejections.map((rejection) => (
        <Notice
          key={rejection.id}
          tone="waiting"
          icon="close-circle-outline"
          title={t(
            rejection.userId === userId ? 'staff.sender.rejectedTheirs' : 'staff.sender.rejectedOthers',
            {
              date: formatDate(rejection.updatedAt),
            },
          )}
          message={rejection.moderatorNote}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xl },
  link: { marginHorizontal: -space.md },
  words: { flexGrow: 1, flexShrink: 1 },
});
