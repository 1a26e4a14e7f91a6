import { CormorantGaramond_600SemiBold } from '@expo-google-fonts/cormorant-garamond/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { t } from '../i18n';
import { SERIF_FAMILY } from '../utils/typography';

const FONTS = { [SERIF_FAMILY]: { uri: CormorantGaramond_600SemiBold, display: 'swap' }, ...Ionicons.font };

/** Loads the bundled fonts and says when text can be drawn. A browser swaps them in late, so it never waits. */
export function useAppFonts() {
  const [areLoaded, error] = useFonts(FONTS);
  return areLoaded || Boolean(error) || Platform.OS === 'web';
}

/** Names the browser's tab after the screen that is in front. */
export function useDocumentTitle(title) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return;
      document.title = title ? t('common.documentTitle', { title }) : t('common.appName');
    }, [title]),
  );
}

/** Has the phone's screen reader say `message` when it changes. Browsers ignore this and follow `role`. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Which row of a list a sheet is open for. `selected` outlasts `close`, so the sheet keeps its content as it goes. */
export function useSelection() {
  const [{ selected, isOpen }, setState] = useState({ selected: null, isOpen: false });
  return {
    selected,
    isOpen,
    open: (row) => setState({ selected: row, isOpen: true }),
    close: () => setState((state) => ({ ...state, isOpen: false })),
  };
}

/**
 * For a tab that a "See all" link opens with the parameter `name`. `opening` counts those links: use it as the
 * content's key, so that nothing of the earlier visit stays. The parameter is cleared, so the same link works again.
 */
export function useOpeningParam(name) {
  const navigation = useNavigation();
  const given = useLocalSearchParams()[name];
  const [state, setState] = useState({ given, value: given, opening: 0 });
  if (given !== state.given) {
    setState(given ? { given, value: given, opening: state.opening + 1 } : { ...state, given });
  }
  useEffect(() => {
    if (given) navigation.setParams({ [name]: undefined });
  }, [given, name, navigation]);
  return state;
}
