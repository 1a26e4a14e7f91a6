import { CormorantGaramond_600SemiBold } from '@expo-google-fonts/cormorant-garamond/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { SERIF_FAMILY } from '../utils/typography';

const FONTS = { [SERIF_FAMILY]: { uri: CormorantGaramond_600SemiBold, display: 'swap' }, ...Ionicons.font };

/** Loads the bundled fonts and says when text can be drawn. A browser swaps them in late, so it never waits. */
export function useAppFonts() {
  const [areLoaded, error] = useFonts(FONTS);
  return areLoaded || Boolean(error) || Platform.OS === 'web';
}
