import { useEffect, useEffectEvent, useRef, useState } from 'react';
import SheetSurface from './frame/SheetSurface';

/**
 * A bottom sheet that is open while `visible`. Every way of dismissing it only calls `onClose`, so its owner can
 * refuse. `onClosed` follows once it has left the screen, which is the moment to navigate or open another.
 */
export default function Sheet({ visible, onClosed, ...props }) {
  const [isMounted, setIsMounted] = useState(false);
  if (visible && !isMounted) setIsMounted(true);

  const wasMounted = useRef(false);
  const reportClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (wasMounted.current && !isMounted) reportClosed();
    wasMounted.current = isMounted;
  }, [isMounted]);

  if (!isMounted) return null;
  return <SheetSurface visible={visible} onHidden={() => setIsMounted(false)} {...props} />;
}
