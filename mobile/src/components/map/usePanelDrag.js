import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useLatest } from '../../hooks/useLatest';

const DRAG_STARTS_PIXELS = 8;
// A flick carries on as far as it would go in this many seconds.
const FLICK_SEC = 0.15;
const SETTLE_MS = 180;

/**
 * Lets a panel be dragged between `stops`, its greatest heights from folded to tall. It starts at
 * the second. `onRest(height)` is called only while it is still, so the map does not refit mid-drag.
 */
export function usePanelDrag(stops, onRest) {
  const [{ stop, phase }, setPosition] = useState({ stop: 1, phase: 'still' });
  const [maxHeight] = useState(() => new Animated.Value(stops[stop]));
  const heights = useRef({ now: 0, atStart: 0 });
  const target = stops[stop];

  const rest = useLatest(() => {
    setPosition({ stop, phase: 'still' });
    onRest(Math.min(heights.current.now, target));
  });
  useEffect(() => {
    if (phase === 'still') maxHeight.setValue(target);
    if (phase !== 'settling') return undefined;
    const settling = Animated.timing(maxHeight, {
      toValue: target,
      duration: SETTLE_MS,
      useNativeDriver: false,
    });
    settling.start(({ finished }) => finished && rest());
    return () => settling.stop();
  }, [phase, target, maxHeight, rest]);

  const moveTo = (next) => setPosition({ stop: next, phase: 'settling' });
  const heightAfter = (downBy) =>
    Math.max(stops[0], Math.min(stops.at(-1), heights.current.atStart - downBy));
  const start = useLatest(() => {
    heights.current.atStart = heights.current.now;
    setPosition({ stop, phase: 'dragging' });
  });
  const follow = useLatest(({ translationY }) => maxHeight.setValue(heightAfter(translationY)));
  const release = useLatest(({ translationY, velocityY }) => {
    const aim = heightAfter(translationY + velocityY * FLICK_SEC);
    const misses = stops.map((height) => Math.abs(height - aim));
    moveTo(misses.indexOf(Math.min(...misses)));
  });
  const [gesture] = useState(() =>
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetY([-DRAG_STARTS_PIXELS, DRAG_STARTS_PIXELS])
      .onStart(start)
      .onUpdate(follow)
      .onEnd(release),
  );

  return {
    gesture,
    maxHeight,
    isOpen: stop > 0,
    isStill: phase === 'still',
    // A browser also reports the end of a drag as a press, which must not undo the drag.
    toggle: () => phase === 'still' && moveTo(stop > 0 ? 0 : 1),
    onLayout({ nativeEvent: { layout } }) {
      heights.current.now = layout.height;
      if (phase === 'still') onRest(layout.height);
    },
  };
}
