import { useState } from 'react';
import { View } from 'react-native';
import { onReset } from './reset';

/** `sources` are the streams that players were given, `pauses` counts those calls, and `status` is what each new player reports. */
export const video = {};
onReset(() => Object.assign(video, { sources: [], pauses: 0, status: 'readyToPlay' }));

function createPlayer(source) {
  video.sources.push(source);
  return { status: video.status, pause: () => (video.pauses += 1), addListener: () => ({ remove() {} }) };
}

export const videoModule = {
  useVideoPlayer: (source) => useState(() => createPlayer(source))[0],
  VideoView: ({ player, ...props }) => <View {...props} />,
};
