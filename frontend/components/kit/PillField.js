import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { usePalette } from '../../providers/AppearanceProvider';
import AppText from './AppText';
import FieldMessage from './FieldMessage';
import Glyph from './Glyph';
import GlyphButton from './GlyphButton';

/**
 * A labelled text field. `prefix` and `suffix` are units such as "$" and "%", `accessory` is a
 * control at its end, and other props (`ref` too) go to the TextInput.
 */
export default function PillField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  prefix,
  suffix,
  accessory,
  password,
  multiline,
  disabled,
  onBlur,
  className = '',
  ...inputProps
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  const messageId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  const edge = error ? 'border-error' : focused ? 'border-brand' : 'border-line';
  const shape = multiline ? 'rounded-panel' : 'rounded-[26px]';

  return (
    <View className={`gap-1 ${disabled ? 'opacity-60' : ''} ${className}`}>
      {!hideLabel && (
        <AppText aria-hidden strong variant="small" className="px-1">
          {label}
        </AppText>
      )}
      <View
        className={`flex-row items-center gap-2 bg-panel ${shape} ${edge} ${focused ? 'border-2 px-[15px]' : 'border px-4 py-px'}`}
      >
        {icon && <Glyph name={icon} tone="muted" />}
        {prefix && <AppText tone="muted">{prefix}</AppText>}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? messageId : undefined}
          aria-disabled={disabled}
          readOnly={disabled}
          multiline={multiline}
          textAlignVertical={multiline ? 'top' : 'center'}
          placeholderTextColor={palette.muted}
          cursorColor={palette.brand}
          className={`min-w-0 flex-1 px-0 py-2.5 font-regular text-[1rem] text-ink web:outline-none ${multiline ? 'min-h-24' : 'min-h-11'}`}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...(password && {
            secureTextEntry: !revealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
        />
        {suffix && <AppText tone="muted">{suffix}</AppText>}
        {password && (
          <GlyphButton
            icon={revealed ? 'eye-closed' : 'eye'}
            label={t(revealed ? 'hidePassword' : 'showPassword')}
            tone="muted"
            className="-mr-3"
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {accessory && <View className="-mr-3">{accessory}</View>}
      </View>
      <FieldMessage id={messageId} error={error} hint={hint} className="px-1" />
    </View>
  );
}
