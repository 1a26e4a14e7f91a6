import { Platform } from 'react-native';
import { colors } from './theme';

export const SERIF_FAMILY = 'CormorantGaramond';

/** Bars have a fixed height, so their labels follow the system text size only this far. */
export const BAR_TEXT_SCALE = 1.3;

/** Type that starts large grows less, as the system's own titles do, so that a word still fits on a line. */
export const TEXT_SCALE_LIMITS = { display: 1.5, serifTitle: 1.5, figure: 1.5, serifHeading: 1.7, code: 1.5 };

// No fontWeight here: iOS would thicken the bundled face instead of using it as drawn.
const serif = (fontSize, lineHeight) => ({
  fontFamily: Platform.select({ web: `${SERIF_FAMILY}, Georgia, serif`, default: SERIF_FAMILY }),
  fontVariant: ['lining-nums'],
  fontSize,
  lineHeight,
  color: colors.heading,
});

const sans = (fontSize, lineHeight, fontWeight, color) => ({ fontSize, lineHeight, fontWeight, color });

export const typography = {
  display: serif(34, 39),
  serifTitle: serif(28, 32),
  serifHeading: serif(21, 26),
  figure: sans(30, 36, '700', colors.heading),
  title: { ...sans(24, 30, '700', colors.heading), letterSpacing: -0.4 },
  subtitle: { ...sans(20, 26, '700', colors.heading), letterSpacing: -0.3 },
  barTitle: sans(17, 22, '600', colors.heading),
  strong: sans(16, 22, '700', colors.heading),
  button: sans(16, 22, '600', colors.heading),
  reading: sans(16, 26, '400', colors.body),
  body: sans(16, 24, '400', colors.body),
  supporting: sans(15, 22, '400', colors.supporting),
  label: sans(14, 20, '600', colors.heading),
  note: sans(14, 20, '400', colors.body),
  labelSmall: sans(13, 18, '600', colors.heading),
  caption: sans(13, 18, '400', colors.meta),
  captionSmall: sans(12, 16, '400', colors.meta),
  badge: sans(12, 16, '700', colors.heading),
  tab: sans(11, 14, '600', colors.meta),
  eyebrow: { ...sans(12, 16, '600', colors.accent), letterSpacing: 1.92, textTransform: 'uppercase' },
  code: {
    ...sans(18, 24, '600', colors.heading),
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    letterSpacing: 1,
  },
};
