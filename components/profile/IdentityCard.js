import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useLayout';
import { useShownProfile } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatDate } from '../../utils/dates';
import { space } from '../../utils/theme';
import Avatar from '../Avatar';
import Card from '../Card';
import IconButton from '../IconButton';
import PendingWrite from '../PendingWrite';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';

const LONG_NAME = 16;

export default function IdentityCard({ user }) {
  const { displayName, avatar, changes } = useShownProfile(user);
  const isCramped = useIsCramped();
  return (
    <>
      <Card row={!isCramped}>
        <Avatar size={76} {...avatar} />
        <View style={[styles.words, !isCramped && styles.fill]}>
          <Text variant={displayName.length > LONG_NAME ? 'serifHeading' : 'serifTitle'} heading={2}>
            {displayName}
          </Text>
          <Text variant="caption">{t('profile.memberSince', { date: formatDate(user.createdAt) })}</Text>
          {user.isModerator && (
            <StatusCapsule
              plain
              tone="accent"
              icon="shield-checkmark-outline"
              label={t('profile.moderator')}
            />
          )}
        </View>
        <IconButton
          variant="inset"
          icon="create-outline"
          label={t('profile.edit.title')}
          href="/profile/edit"
          style={isCramped && styles.corner}
        />
      </Card>
      {changes
        .filter(({ state }) => state !== 'sent')
        .map((entry) => (
          <View key={entry.id} style={styles.change}>
            <Text variant="labelSmall">{t(`profile.changes.${entry.command.split('.')[1]}`)}</Text>
            <PendingWrite entry={entry} />
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xxs },
  change: { gap: space.xs },
  fill: { flex: 1 },
  corner: { position: 'absolute', top: space.lg, right: space.lg },
});
