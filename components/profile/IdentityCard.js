import { StyleSheet, View } from 'react-native';
import { useShownProfile } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatDate } from '../../utils/dates';
import { space } from '../../utils/theme';
import Avatar from '../Avatar';
import Card from '../Card';
import IconButton from '../IconButton';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';
import UnsentChanges from './UnsentChanges';

export default function IdentityCard({ user }) {
  const { displayName, avatar, changes } = useShownProfile(user);
  return (
    <>
      <Card row>
        <Avatar size={76} {...avatar} />
        <View style={styles.words}>
          <Text variant="serifTitle" heading={2} numberOfLines={3}>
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
        />
      </Card>
      <UnsentChanges entries={changes} />
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: space.xxs },
});
