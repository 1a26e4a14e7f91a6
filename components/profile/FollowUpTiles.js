import { StyleSheet, View } from 'react-native';
import { useUnreadRequestCount } from '../../hooks/useUnreadRequestCount';
import { useUnreadTicketCount } from '../../hooks/useUnreadTicketCount';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import Card from '../Card';
import CountBadge from '../CountBadge';
import IconWell from '../IconWell';
import Text from '../Text';

function Tile({ name, icon, count }) {
  const title = t(`profile.links.${name}`);
  return (
    <Card
      href={`/${name}`}
      label={count ? t('profile.withUpdates', { title, count }) : title}
      style={styles.tile}
    >
      <View style={styles.top}>
        <IconWell icon={icon} size={40} />
        <CountBadge count={count} />
      </View>
      <View>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color={count ? 'accent' : 'meta'}>
          {count ? t('profile.updates', { count }) : t(`profile.links.${name}Hint`)}
        </Text>
      </View>
    </Card>
  );
}

/** The two places where staff answer the shopper, each with its unread marker. */
export default function FollowUpTiles() {
  return (
    <View style={styles.tiles}>
      <Tile name="requests" icon="shield-checkmark-outline" count={useUnreadRequestCount()} />
      <Tile name="tickets" icon="chatbubbles-outline" count={useUnreadTicketCount()} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.md },
  tile: { flex: 1 },
  top: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
});
