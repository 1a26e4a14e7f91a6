import { useEvent } from 'expo';
import { useIsFocused } from 'expo-router';
import { VideoView, useVideoPlayer } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useMediaSource } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import { colors, radii } from '../../utils/theme';
import Notice from '../Notice';

/** Streams a video with the platform's own controls. `onRetry` should mount a fresh player. */
export default function VideoPlayer({ video, onRetry }) {
  const player = useVideoPlayer(useMediaSource(video.streamUrl));
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  // A covered screen stays mounted, and its sound would go on.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  if (status === 'error') {
    return (
      <Notice
        tone="failed"
        icon="videocam-off-outline"
        title={t('learn.cannotPlay')}
        message={t('learn.cannotPlayHint')}
        action={{ title: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      contentFit="contain"
      aria-label={video.title}
      style={styles.player}
    />
  );
}

const styles = StyleSheet.create({
  player: {
    width: '100%',
    aspectRatio: 16 / 9,
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: colors.ink,
  },
});
