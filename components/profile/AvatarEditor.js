import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useApi';
import { pickAvatar } from '../../hooks/useProfile';
import { describeError, t } from '../../i18n';
import Avatar from '../Avatar';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import CameraOffNotice from '../CameraOffNotice';
import Card from '../Card';
import Notice from '../Notice';

/** The picture and the ways to change it. `onChange` gets a kept photo's name, or null to remove the picture. */
export default function AvatarEditor({ avatar, onChange }) {
  const changing = useAction(async (source) => {
    const { status, photo } = await pickAvatar(source);
    if (photo) onChange(photo);
    return status;
  });
  const buttonFor = (source) => ({
    title: t(`profile.edit.${source}`),
    compact: true,
    busy: changing.isPending && changing.variables === source,
    onPress: () => changing.mutate(source),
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
      {Boolean(avatar.url || avatar.source) && (
        <Button compact variant="quiet" title={t('profile.edit.remove')} onPress={() => onChange(null)} />
      )}
      {changing.error && <Notice tone="failed" message={describeError(changing.error)} />}
      {changing.data === 'denied' && <CameraOffNotice hasLibrary />}
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: 'center' },
});
