import { View } from 'react-native';
import AppText from './AppText';
import Tappable from './Tappable';

/** A row with its label, an optional hint and a switch. The whole row toggles. */
export default function ToggleSwitch({
  label,
  hint,
  value,
  onValueChange,
  className = '',
  ...props
}) {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      accessibilityHint={hint}
      onPress={() => onValueChange(!value)}
      className={`flex-row items-center gap-3 ${className}`}
      {...props}
    >
      <View className="flex-1">
        <AppText variant="label">{label}</AppText>
        {hint && (
          <AppText variant="small" tone="muted">
            {hint}
          </AppText>
        )}
      </View>
      <View
        className={`h-[26px] w-11 justify-center rounded-full px-[3px] ${value ? 'items-end bg-brand' : 'items-start bg-idle'}`}
      >
        <View className="h-5 w-5 rounded-full bg-panel" />
      </View>
    </Tappable>
  );
}
