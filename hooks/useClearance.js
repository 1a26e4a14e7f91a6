import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../utils/theme';

export const InTabsContext = createContext(false);
export const ScreenPaddingContext = createContext(null);

/**
 * Distances from the window's edges: `top` and `bottom` to where a floating bar starts, `side` to the content
 * column, and `tabBar` to the tab bar's upper edge (0 on a screen that has none).
 */
export function useClearance() {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const bottom = Math.max(insets.bottom, sizes.barInset);
  return {
    top: insets.top + 6,
    bottom,
    side: Math.max(sizes.gutter, insets.left, insets.right, (width - sizes.content) / 2),
    tabBar: useContext(InTabsContext) ? bottom + sizes.tabBar : 0,
  };
}

/** The padding that keeps a list's content clear of the bars of the Screen around it. */
export const useScreenPadding = () => useContext(ScreenPaddingContext);
