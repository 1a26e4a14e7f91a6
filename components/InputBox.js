import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, sizes, space } from '../utils/theme';
import { TEXT_SCALE_LIMITS, typography } from '../utils/typography';

/** The bordered input inside TextField and SearchField. `variant` is a type style, such as `code`. */
export default function InputBox({
  leading,
  trailing,
  variant = 'body',
  invalid,
  quiet,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);
  // A line height pushes a single line off centre on iOS.
  const { lineHeight, ...lettering } = typography[variant];

  const trackFocus = (hasFocus, handler) => (event) => {
    setIsFocused(hasFocus);
    handler?.(event);
  };

  return (
    <View style={[styles.box, quiet && styles.quiet, isFocused && styles.focused, invalid && styles.invalid]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-invalid={invalid}
        maxFontSizeMultiplier={TEXT_SCALE_LIMITS[variant]}
        placeholderTextColor={colors.placeholder}
        selectionColor={colors.rose}
        onFocus={trackFocus(true, onFocus)}
        onBlur={trackFocus(false, onBlur)}
        style={[lettering, styles.input, props.multiline && [styles.multiline, { lineHeight }], style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  quiet: { borderColor: colors.outline },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  leading: { paddingLeft: space.md, marginRight: -space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.header,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: colors.heading,
  },
  multiline: {
    minHeight: 112,
    maxHeight: 220,
    paddingTop: space.md,
    textAlignVertical: 'top',
    // Grows with its text, as it does on a phone.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
