import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../providers/AppearanceProvider';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';

const VARIANTS = {
  primary: { box: 'border-brand bg-brand', tone: 'on-brand' },
  secondary: { box: 'border-brand bg-band', tone: 'brand' },
  quiet: { box: 'border-transparent', tone: 'brand' },
  danger: { box: 'border-error bg-panel', tone: 'error' },
};

export default function PillButton({
  label,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  className = '',
  ...props
}) {
  const { box, tone } = VARIANTS[variant];
  const palette = usePalette();
  const padding = compact ? 'px-3.5 py-1.5' : 'px-4 py-[11px]';

  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      className={`flex-row items-center justify-center gap-2 rounded-[26px] border-2 ${padding} ${box} ${className}`}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {!busy && icon && <Glyph name={icon} tone={tone} size={compact ? 16 : 18} />}
      <AppText
        strong
        variant={compact ? 'small' : 'label'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Tappable>
  );
}
