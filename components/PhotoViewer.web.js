import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { colors, space } from '../utils/theme';
import PhotoViewerBar from './frame/PhotoViewerBar';
import ZoomablePhoto from './frame/ZoomablePhoto';
import IconButton from './IconButton';

// react-native-image-viewing has no web build.
export default function PhotoViewer({ index, ...props }) {
  return index === null || index === undefined ? null : <OpenViewer firstIndex={index} {...props} />;
}

function OpenViewer({ urls, firstIndex, isPrivate = false, onClose }) {
  const [index, setIndex] = useState(firstIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const count = urls.length;

  function step(distance) {
    setIndex((index + distance + count) % count);
    setIsZoomed(false);
  }

  const stepButton = (distance, icon, label) =>
    count > 1 && <IconButton icon={icon} variant="onDark" label={label} onPress={() => step(distance)} />;

  return (
    <Modal visible aria-label={t('common.photos.title')} onRequestClose={onClose}>
      <View style={styles.viewer}>
        <PhotoViewerBar index={index} count={count} onClose={onClose} />
        <ZoomablePhoto
          key={index}
          url={urls[index]}
          isPrivate={isPrivate}
          label={t('common.photos.position', { position: index + 1, count })}
          isZoomed={isZoomed}
          onZoom={setIsZoomed}
        />
        <View style={styles.controls}>
          {stepButton(-1, 'chevron-back', t('common.photos.previous'))}
          <IconButton
            icon={isZoomed ? 'contract-outline' : 'expand-outline'}
            variant="onDark"
            label={t(isZoomed ? 'common.photos.zoomOut' : 'common.photos.zoomIn')}
            onPress={() => setIsZoomed(!isZoomed)}
          />
          {stepButton(1, 'chevron-forward', t('common.photos.next'))}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.ink },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: space.xl, padding: space.lg },
});
