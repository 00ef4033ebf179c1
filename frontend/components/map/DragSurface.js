import { useRef } from 'react';
import { View } from 'react-native';

const TAP_SLOP = 6;

/** Fills its parent, and tells a tap at `{ x, y }` from a drag by `{ dx, dy }`. */
export default function DragSurface({ onTap, onDrag }) {
  const touch = useRef(null);

  function start({ nativeEvent: { pageX, pageY } }) {
    touch.current = { pageX, pageY, dragging: false };
    // True keeps Android's scroll views from taking the touch.
    return true;
  }

  function move({ nativeEvent: { pageX, pageY } }) {
    const [dx, dy] = [pageX - touch.current.pageX, pageY - touch.current.pageY];
    if (!touch.current.dragging && Math.hypot(dx, dy) < TAP_SLOP) return;
    touch.current = { pageX, pageY, dragging: true };
    onDrag({ dx, dy });
  }

  function release({ nativeEvent: { locationX, locationY } }) {
    if (!touch.current.dragging) onTap({ x: locationX, y: locationY });
  }

  return (
    <View
      testID="map-surface"
      className="absolute inset-0 web:cursor-grab web:touch-none"
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={start}
      onResponderMove={move}
      onResponderRelease={release}
    />
  );
}
