import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { colors, radii } from '../utils/theme';

const PULSE_MS = 800;

/** A pulsing block in the shape of content that is on its way. */
export default function Skeleton({ width = '100%', height = 14, radius = radii.sm, style }) {
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_MS,
        isInteraction: false,
        useNativeDriver: Platform.OS !== 'web',
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.3), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  const block = { width, height, borderRadius: radius, backgroundColor: colors.hairline, opacity };
  return <Animated.View aria-hidden style={[block, style]} />;
}
