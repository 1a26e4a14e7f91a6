import { useCallback } from 'react';
import ImageViewing from 'react-native-image-viewing';
import { mediaSource } from '../services/media';
import { colors } from '../utils/theme';
import PhotoViewerBar from './frame/PhotoViewerBar';

// Android's Image sends `headers` only from a list of sources, while the viewer measures by `uri` and `headers`.
const viewerSource = (source) => Object.assign([source], source);

/** Full-screen photos with pinch and swipe. Open while `index` is a position in `urls`. */
export default function PhotoViewer({ urls, index, isPrivate = false, onClose }) {
  const count = urls.length;
  const Header = useCallback(
    ({ imageIndex }) => <PhotoViewerBar index={imageIndex} count={count} onClose={onClose} />,
    [count, onClose],
  );
  if (index === null || index === undefined) return null;

  return (
    <ImageViewing
      visible
      images={urls.map((url) => viewerSource(mediaSource(url, { isPrivate })))}
      keyExtractor={(_, position) => String(position)}
      imageIndex={index}
      backgroundColor={colors.ink}
      HeaderComponent={Header}
      onRequestClose={onClose}
    />
  );
}
