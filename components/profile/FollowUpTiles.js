import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useLayout';
import { useUnreadRequests } from '../../hooks/useRequests';
import { useUnreadTicketCount } from '../../hooks/useTickets';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import Card from '../Card';
import CountBadge from '../CountBadge';
import IconWell from '../IconWell';
import Text from '../Text';

function Tile({ name, icon, count, style }) {
  const title = t(`profile.links.${name}`);
  return (
    <Card href={`/${name}`} label={count ? t('profile.withUpdates', { title, count }) : title} style={style}>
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
  const isCramped = useIsCramped();
  const tile = !isCramped && styles.tile;
  return (
    <View style={[styles.tiles, !isCramped && styles.row]}>
      <Tile name="requests" icon="shield-checkmark-outline" count={useUnreadRequests().count} style={tile} />
      <Tile name="tickets" icon="chatbubbles-outline" count={useUnreadTicketCount()} style={tile} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.md },
  row: { flexDirection: 'row' },
  tile: { flex: 1 },
  top: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
});
