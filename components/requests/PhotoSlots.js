import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useLayout';
import { t } from '../../i18n';
import { colors, radii, space } from '../../utils/theme';
import Button from '../Button';
import CameraOffNotice from '../CameraOffNotice';
import FieldError from '../FieldError';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Notice from '../Notice';
import Pressable from '../Pressable';
import Section from '../Section';
import Text from '../Text';
import RequestPhoto from './RequestPhoto';

const PROMPTS = [
  { name: 'front', icon: 'camera-outline' },
  { name: 'barcode', icon: 'barcode-outline' },
  { name: 'ingredients', icon: 'list-outline' },
  { name: 'other', icon: 'add' },
];

function Slot({ prompt, photo, isBusy, onTake, onRemove }) {
  const slot = t(`requests.form.slots.${prompt.name}`);
  return (
    <View style={[styles.slot, useIsCramped() && styles.halfWidth]}>
      {photo ? (
        <>
          <RequestPhoto photo={photo} label={t('requests.form.takenPhoto', { slot })} style={styles.tile} />
          <IconButton
            icon="close"
            variant="scrim"
            size={26}
            label={t('requests.form.removePhoto', { slot })}
            onPress={onRemove}
            style={styles.remove}
          />
        </>
      ) : (
        <Pressable
          label={t('requests.form.takePhoto', { slot })}
          disabled={isBusy}
          onPress={onTake}
          style={[styles.tile, styles.empty]}
        >
          <Icon name={prompt.icon} size={26} />
        </Pressable>
      )}
      <Text aria-hidden variant="captionSmall" align="center">
        {slot}
      </Text>
    </View>
  );
}

/** The form's four photo tiles. `slots` comes from `usePhotoSlots`. */
export default function PhotoSlots({
  control,
  slots,
  title = t('requests.fields.photoUrls'),
  hint = t('requests.form.photosHint'),
}) {
  const { field, fieldState } = useController({ control, name: 'photos' });

  return (
    <Section card icon="camera-outline" title={title}>
      <Text variant="caption">{hint}</Text>
      <View style={styles.slots}>
        {PROMPTS.map((prompt, slot) => (
          <Slot
            key={prompt.name}
            prompt={prompt}
            photo={field.value[slot]}
            isBusy={slots.isBusy}
            onTake={() => slots.takePhoto(slot)}
            onRemove={() => slots.remove(slot)}
          />
        ))}
      </View>
      <FieldError message={fieldState.error && t('requests.form.photosMissing')} />
      {slots.problem === 'unreadable' && <Notice tone="failed" message={t('errors.not_an_image')} />}
      {slots.problem === 'denied' && <CameraOffNotice hasLibrary />}
      {field.value.includes(null) && (
        <Button
          compact
          variant="secondary"
          icon="images-outline"
          title={t('requests.form.library')}
          busy={slots.isBusy}
          onPress={slots.chooseFromLibrary}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  slot: { flexGrow: 1, flexBasis: '20%', gap: space.xs },
  halfWidth: { flexBasis: '40%' },
  tile: { aspectRatio: 1, borderRadius: radii.md },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.rose,
    backgroundColor: colors.accentWash,
  },
  remove: { position: 'absolute', top: -space.sm, right: -space.sm },
});
