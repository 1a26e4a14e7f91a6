import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useKeys } from '../../hooks/useKeys';
import { t } from '../../i18n';
import { colors, radii, sizes, space } from '../../utils/theme';
import ZoomablePhoto from '../frame/ZoomablePhoto';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Pill from '../Pill';
import Pressable from '../Pressable';
import RequestPhoto from '../requests/RequestPhoto';

function Thumbnail({ url, number, isShown, isPublished, onPress }) {
  return (
    <Pressable
      role="radio"
      label={t('requests.photo', { number })}
      checked={isShown}
      onPress={onPress}
      style={[styles.thumbnail, isShown && styles.shown]}
    >
      <RequestPhoto photo={url} size={sizes.touch} radius={radii.sm} />
      {isPublished && <Icon name="checkmark-circle" size={18} color="accent" style={styles.tick} />}
    </Pressable>
  );
}

/** A request's photos at a desk: one large, under thumbnails. While `canPublish`, it fills the form's `imageUrls`. */
export default function DeskPhotos({ urls, control, canPublish }) {
  const { field } = useController({ control, name: 'imageUrls' });
  const [chosenUrl, setChosenUrl] = useState(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const index = Math.max(0, urls.indexOf(chosenUrl));
  const url = urls[index];
  const isPublished = field.value.includes(url);

  function show(other) {
    setChosenUrl(other);
    setIsZoomed(false);
  }

  const togglePublished = () =>
    field.onChange(isPublished ? field.value.filter((other) => other !== url) : [...field.value, url]);
  useKeys({
    f: () => show(urls[(index + 1) % urls.length]),
    z: () => setIsZoomed(!isZoomed),
    p: canPublish && togglePublished,
  });

  return (
    <View style={styles.pane}>
      <View style={styles.tools}>
        <View role="radiogroup" aria-label={t('common.photos.title')} style={styles.thumbnails}>
          {urls.map((other, position) => (
            <Thumbnail
              key={other}
              url={other}
              number={position + 1}
              isShown={other === url}
              isPublished={field.value.includes(other)}
              onPress={() => show(other)}
            />
          ))}
        </View>
        {canPublish && (
          <Pill
            label={t('staff.decision.publishPhoto', { number: index + 1 })}
            selected={isPublished}
            onPress={togglePublished}
          />
        )}
        <IconButton
          icon={isZoomed ? 'contract-outline' : 'expand-outline'}
          variant="onDark"
          label={t(isZoomed ? 'common.photos.zoomOut' : 'common.photos.zoomIn')}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </View>
      <ZoomablePhoto
        key={url}
        isPrivate
        url={url}
        label={t('common.photos.position', { position: index + 1, count: urls.length })}
        isZoomed={isZoomed}
        onZoom={setIsZoomed}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.ink },
  tools: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, padding: space.sm },
  thumbnails: { flexGrow: 1, flexDirection: 'row', gap: space.xs },
  thumbnail: { padding: space.xxs, borderRadius: radii.md, borderWidth: 2, borderColor: colors.transparent },
  shown: { borderColor: colors.rose },
  tick: { position: 'absolute', top: 0, right: 0, borderRadius: radii.pill, backgroundColor: colors.card },
});
