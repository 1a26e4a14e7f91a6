import { useWindowDimensions } from 'react-native';
import { sizes } from '../utils/theme';

const NARROWEST_CARD = 150;

/** How many product cards fit across: two on a phone, more on a tablet, and fewer with large text. */
export function useGridColumns() {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width - sizes.gutter, sizes.content);
  return Math.max(1, Math.floor(room / (NARROWEST_CARD * Math.sqrt(Math.max(1, fontScale)))));
}
