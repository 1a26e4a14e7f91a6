import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';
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

const NARROWEST_ROW = 260;

/** Whether large text or a zoomed window leaves so few letters to a line that rows should stack. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROWEST_ROW;
}

const NARROWEST_DESK = 1100;

/** Whether this is a laptop's browser, with room for several panes. */
export function useIsDesk() {
  return useWindowDimensions().width >= NARROWEST_DESK && Platform.OS === 'web';
}

const CLEAR_OF_HEADER = 140;

/**
 * Scrolls a form to what stopped it. Give `page` to the ScrollView and `anchor(name)` to a View around each field
 * that takes no focus, such as a choice; the form itself focuses a text field that is wrong.
 */
export function useFormScroll() {
  const page = useRef(null);
  const anchors = useRef(new Map());
  const scrollTo = (y) => page.current?.scrollTo({ y });

  function showError(errors) {
    const [, view] = [...anchors.current].find(([name, node]) => node && errors[name]) ?? [];
    view?.measureLayout(page.current.getInnerViewRef(), (x, y) => scrollTo(Math.max(0, y - CLEAR_OF_HEADER)));
  }

  const anchor = (name) => (node) => void anchors.current.set(name, node);
  return { page, anchor, showError, showTop: () => scrollTo(0) };
}

const NARROWEST_CARD = 150;

/** How many product cards fit across: two on a phone, more on a tablet, and fewer with large text. */
export function useGridColumns() {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width - sizes.gutter, sizes.content);
  return Math.max(1, Math.floor(room / (NARROWEST_CARD * Math.sqrt(Math.max(1, fontScale)))));
}

// Android reports the keyboard only once it has moved.
const MOMENT = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useKeyboardOpen() {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${MOMENT}Show`, () => setIsOpen(true)),
      Keyboard.addListener(`keyboard${MOMENT}Hide`, () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
}
