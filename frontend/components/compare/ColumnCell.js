import { useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

const FADES_OVER = 240;

/** One cell of a restaurant's column. The column moves as a whole when any cell is swiped. */
export default function ColumnCell({ column, name, children }) {
  const { restaurant, motion, width, stacked } = column;
  const { offset, presence } = motion;
  const gesture = useMemo(
    () => motion.swipe().withTestId(`swipe ${restaurant.id} ${name}`),
    [motion, restaurant.id, name],
  );

  const movement = useAnimatedStyle(() => ({
    flexGrow: presence.get(),
    opacity: presence.get() * Math.max(0, 1 - Math.abs(offset.get()) / FADES_OVER),
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[{ flexBasis: stacked ? 'auto' : 0, overflow: 'hidden' }, movement]}>
        {/* Keeps its width while the column folds, so that the text does not wrap anew. */}
        <View className="grow" style={{ minWidth: width }}>
          {children}
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
