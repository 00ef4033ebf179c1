import { View } from 'react-native';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';

/** `stacked` puts a small label under the box, for the end of a list row. */
export default function CheckBox({
  label,
  value,
  onValueChange,
  stacked,
  className = '',
  ...props
}) {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={Boolean(value)}
      onPress={() => onValueChange(!value)}
      className={`items-center ${stacked ? 'justify-center gap-0.5' : 'flex-row gap-3'} ${className}`}
      {...props}
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-[7px] border-2 ${value ? 'border-brand bg-brand' : 'border-line bg-panel'}`}
      >
        {value && <Glyph name="check" size={15} tone="on-brand" />}
      </View>
      <AppText
        variant={stacked ? 'caption' : 'body'}
        tone={stacked ? 'muted' : 'ink'}
        className="shrink"
      >
        {label}
      </AppText>
    </Tappable>
  );
}
