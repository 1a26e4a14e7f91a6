import { Platform } from 'react-native';

/**
 * Props for a page's scroller in a browser. The keyboard can reach it when it holds only text, and a focused
 * control is brought within `padding`, out from under the floating bars.
 */
export function keyboardScrolling(padding) {
  if (Platform.OS !== 'web') return {};
  const { paddingTop = 0, paddingBottom = 0 } = padding ?? {};
  return {
    tabIndex: 0,
    style: {
      outlineOffset: -2,
      scrollPaddingTop: `${paddingTop}px`,
      scrollPaddingBottom: `${paddingBottom}px`,
    },
  };
}
