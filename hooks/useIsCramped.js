import { useWindowDimensions } from 'react-native';

const NARROWEST_ROW = 260;

/** Whether large text or a zoomed window leaves so few letters to a line that rows should stack. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROWEST_ROW;
}
