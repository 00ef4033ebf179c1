import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';

const LARGE_TEXT = 1.2;

/** Two fields side by side, or one above the other where they don't fit, and then an `action`. */
export default function FieldPair({ action, children }) {
  const { fontScale } = useWindowDimensions();
  const usualWidth = action ? 'basis-[6.5rem]' : 'basis-[9.5rem]';
  const width = fontScale > LARGE_TEXT ? 'basis-full' : usualWidth;

  return (
    <View className="flex-row">
      <View className="flex-1 flex-row flex-wrap gap-2">
        {Children.map(children, (field) => (
          <View className={`max-w-full grow ${width}`}>{field}</View>
        ))}
      </View>
      {action && <View className="-mr-2 pt-6">{action}</View>}
    </View>
  );
}
