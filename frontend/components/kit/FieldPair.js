import { Children } from 'react';
import { View } from 'react-native';
import { useTextScale } from '../../utils/useTextScale';

const LARGE_TEXT = 1.2;

/**
 * Two fields side by side, or one above the other where they don't fit, and then an `action`.
 * `narrow` is for fields with short labels.
 */
export default function FieldPair({ narrow, action, children }) {
  const usualWidth = narrow ? 'basis-[6.5rem]' : 'basis-[9.5rem]';
  const width = useTextScale() > LARGE_TEXT ? 'basis-full' : usualWidth;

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
