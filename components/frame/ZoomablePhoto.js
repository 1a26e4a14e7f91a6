import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../utils/theme';
import Picture from '../Picture';

const ZOOM = 2.5;
const CENTRE = { x: 0.5, y: 0.5 };
const LONGEST_CLICK_PIXELS = 4;

/** For browsers: a photo that fills its parent. A click zooms in on that spot, and dragging or scrolling pans. */
export default function ZoomablePhoto({ isZoomed, onZoom, ...picture }) {
  const stage = useRef(null);
  const spot = useRef(CENTRE);
  const draggedPixels = useRef(0);

  // The spot, a share of the stage's width and height, stays where it was on the screen.
  useLayoutEffect(() => {
    const view = stage.current;
    view.scrollLeft = spot.current.x * (view.scrollWidth - view.clientWidth);
    view.scrollTop = spot.current.y * (view.scrollHeight - view.clientHeight);
    spot.current = CENTRE;
  }, [isZoomed]);

  function drag({ buttons, pointerType, movementX, movementY }) {
    if (pointerType !== 'mouse' || buttons !== 1) return;
    draggedPixels.current += Math.hypot(movementX, movementY);
    stage.current.scrollBy(-movementX, -movementY);
  }

  function click({ clientX, clientY }) {
    if (draggedPixels.current > LONGEST_CLICK_PIXELS) return;
    const { left, top, width, height } = stage.current.getBoundingClientRect();
    spot.current = { x: (clientX - left) / width, y: (clientY - top) / height };
    onZoom(!isZoomed);
  }

  return (
    <View
      ref={stage}
      tabIndex={0}
      onPointerDown={() => (draggedPixels.current = 0)}
      onPointerMove={drag}
      onClick={click}
      style={[styles.stage, { cursor: isZoomed ? 'grab' : 'zoom-in' }]}
    >
      <Picture {...picture} fit="contain" style={[styles.photo, isZoomed && styles.zoomed]} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'auto', outlineOffset: -2, userSelect: 'none' },
  // Without pointer events, the browser does not start dragging the image itself.
  photo: { width: '100%', height: '100%', backgroundColor: colors.transparent, pointerEvents: 'none' },
  zoomed: { width: `${ZOOM * 100}%`, height: `${ZOOM * 100}%` },
});
