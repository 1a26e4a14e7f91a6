import { StyleSheet, View } from 'react-native';
import { useUnreadRequests } from '../hooks/useRequests';
import { useSession } from '../hooks/useSession';
import { useUnreadTicketCount } from '../hooks/useTickets';
import { t } from '../i18n';
import { colors, radii, sizes, space, surfaces } from '../utils/theme';
import Avatar from './Avatar';
import CountBadge from './CountBadge';
import IconButton from './IconButton';
import Logo from './Logo';
import Pressable from './Pressable';

/** The header of a tab: the logo, Favorites, and the way to Profile. */
export default function TabHeader() {
  const { user } = useSession();
  const count = useUnreadRequests().count + useUnreadTicketCount();
  return (
    <View style={styles.bar}>
      <Logo />
      <IconButton
        icon="heart-outline"
        label={t('common.favorites')}
        href="/favorites"
        style={styles.favorites}
      />
      <View style={styles.profile}>
        <Avatar name={user?.displayName} url={user?.avatarUrl} />
        <CountBadge dot count={count} style={styles.unread} />
        {/* Laid over the avatar, whose initials are no part of the button's name. */}
        <Pressable
          label={t(count ? 'common.profileUnread' : 'common.profile', { count })}
          href="/profile"
          pressedStyle={styles.pressed}
          style={styles.target}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...surfaces.bar,
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sm,
    paddingRight: 1,
  },
  favorites: { marginLeft: 'auto' },
  profile: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  target: { position: 'absolute', inset: 0, borderRadius: radii.pill },
  pressed: { backgroundColor: colors.card },
  unread: { position: 'absolute', top: space.xs, right: space.xs },
});
