import { Gesture } from 'react-native-gesture-handler';
import { makeMutable, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SWIPE_STARTS = 16;
const SCROLL_STARTS = 12;
const SWIPE_REMOVES = 64;
const TIMING = { duration: 220 };

/** The movement that the cells of one column share: it follows a swipe, and folds away. */
export function createColumnMotion(onRemoved) {
  const offset = makeMutable(0);
  const presence = makeMutable(1);

  const foldAway = () => {
    'worklet';
    presence.set(withTiming(0, TIMING, (finished) => finished && scheduleOnRN(onRemoved)));
  };

  // A gesture belongs to one detector, so each cell asks for its own.
  const swipe = () =>
    Gesture.Pan()
      .activeOffsetX([-SWIPE_STARTS, SWIPE_STARTS])
      .failOffsetY([-SCROLL_STARTS, SCROLL_STARTS])
      .onUpdate(({ translationX }) => offset.set(translationX))
      .onEnd(({ translationX }, completed) => {
        if (completed && Math.abs(translationX) >= SWIPE_REMOVES) foldAway();
        else offset.set(withTiming(0, TIMING));
      });

  return { offset, presence, foldAway, swipe };
}
