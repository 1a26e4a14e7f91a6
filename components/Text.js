import { Text as NativeText, Platform, StyleSheet } from 'react-native';
import { colors } from '../utils/theme';
import { TEXT_SCALE_LIMITS, typography } from '../utils/typography';

/** `color` is a name in the theme's colours, or a value from it. `heading` is a level, from 1. */
export default function Text({ variant = 'body', color, align, heading, style, ...props }) {
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading === true ? 2 : heading })}
      maxFontSizeMultiplier={TEXT_SCALE_LIMITS[variant]}
      style={[
        styles.breakable,
        styles[variant],
        color && { color: colors[color] ?? color },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  // A phone breaks a word that is longer than its line. A browser would widen the line.
  breakable: Platform.select({ web: { overflowWrap: 'anywhere' }, default: {} }),
});
