import { View } from 'react-native';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';

/** A row of a flush `Panel` that leads somewhere. */
export default function MenuRow({
  label,
  hint,
  icon,
  endIcon = 'chevron-right',
  tone = 'ink',
  ...props
}) {
  return (
    <Tappable className="flex-row items-center gap-3 px-3.5 py-3" {...props}>
      {icon && <Glyph name={icon} tone={tone === 'ink' ? 'brand' : tone} />}
      <View className="flex-1">
        <AppText variant="label" tone={tone}>
          {label}
        </AppText>
        {hint && (
          <AppText variant="small" tone="muted">
            {hint}
          </AppText>
        )}
      </View>
      <Glyph name={endIcon} tone="muted" />
    </Tappable>
  );
}
