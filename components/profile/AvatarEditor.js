import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useApi';
import { chooseAvatar, removeAvatar } from '../../hooks/useProfile';
import { describeError, t } from '../../i18n';
import Avatar from '../Avatar';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import CameraOffNotice from '../CameraOffNotice';
import Card from '../Card';
import Notice from '../Notice';

/** The picture and the ways to change it. A change is saved as soon as it is made. */
export default function AvatarEditor({ avatar }) {
  const changing = useAction((way) => (way === 'remove' ? removeAvatar() : chooseAvatar(way)));
  const buttonFor = (way) => ({
    title: t(`profile.edit.${way}`),
    compact: true,
    busy: changing.isPending && changing.variables === way,
    onPress: () => changing.mutate(way),
  });

  return (
    <Card>
      <View style={styles.avatar}>
        <Avatar size={104} label={t('profile.edit.photo')} {...avatar} />
      </View>
      <ButtonRow>
        <Button grow variant="secondary" icon="images-outline" {...buttonFor('library')} />
        <Button grow variant="secondary" icon="camera-outline" {...buttonFor('camera')} />
      </ButtonRow>
      {Boolean(avatar.url || avatar.source) && <Button variant="quiet" {...buttonFor('remove')} />}
      {changing.error && <Notice tone="failed" message={describeError(changing.error)} />}
      {changing.data === 'denied' && <CameraOffNotice hasLibrary />}
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: 'center' },
});
