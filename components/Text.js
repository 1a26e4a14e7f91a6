import { Text as NativeText, StyleSheet } from 'react-native';
import { colors } from '../utils/theme';
import { typography } from '../utils/typography';

/** `color` is a name in the theme's colours, or a value from it. `heading` is a level, from 1. */
export default function Text({ variant = 'body', color, align, heading, style, ...props }) {
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading === true ? 2 : heading })}
      style={[
        styles[variant],
        color && { color: colors[color] ?? color },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(typography);
