import { useCallback } from 'react';
import ImageViewing from 'react-native-image-viewing';
import { mediaSource } from '../services/media';
import { colors } from '../utils/theme';
import PhotoViewerBar from './frame/PhotoViewerBar';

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
      images={urls.map((url) => mediaSource(url, { isPrivate }))}
      keyExtractor={(_, position) => String(position)}
      imageIndex={index}
      backgroundColor={colors.ink}
      HeaderComponent={Header}
      onRequestClose={onClose}
    />
  );
}
