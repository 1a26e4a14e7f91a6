import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../hooks/useApi';
import { useMediaSource } from '../hooks/usePhotos';
import { colors } from '../utils/theme';
import Icon from './Icon';

/**
 * A picture from the API (`url`) or from the device (`source`), sized by `style` or `size`.
 * Without a `label` it is decoration. A glyph stands in when there is no picture or it cannot be loaded.
 */
export default function Picture({
  url,
  source,
  thumbnail = false,
  isPrivate = false,
  label,
  size,
  radius = 0,
  fit = 'cover',
  fallbackIcon = 'image-outline',
  fallback,
  style,
}) {
  const remoteSource = useMediaSource(url, { thumbnail, isPrivate });
  const shown = source ?? remoteSource;
  // A picture that failed is tried again when its address or the connection changes.
  const attempt = `${useOnline()} ${shown?.uri}`;
  const [failedAttempt, setFailedAttempt] = useState(null);
  const isMissing = !shown || attempt === failedAttempt;

  return (
    <View
      {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      style={[styles.frame, size && { width: size, height: size }, { borderRadius: radius }, style]}
    >
      {isMissing && (fallback ?? <Icon name={fallbackIcon} size={size < 64 ? 20 : 32} color="chevron" />)}
      {!isMissing && (
        <Image
          source={shown}
          alt=""
          accessibilityLabel=""
          contentFit={fit}
          transition={200}
          recyclingKey={shown.uri}
          cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inset,
  },
});
