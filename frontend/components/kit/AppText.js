import { Platform, Text } from 'react-native';
import { TYPE_SCALE } from '../../theme/typeScale';

const VARIANTS = {
  title: { size: 'text-2xl', strong: true },
  figure: { size: 'text-xl', strong: true },
  heading: { size: 'text-lg', strong: true },
  label: { size: 'text-base', strong: true },
  body: { size: 'text-base' },
  small: { size: 'text-sm' },
  caption: { size: 'text-xs' },
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  brand: 'text-brand',
  'on-brand': 'text-on-brand',
  error: 'text-error',
  bar: 'text-bar',
  'on-bar': 'text-on-bar',
  'on-bar-active': 'text-on-bar-active',
};

/** Phones know `maxFontSizeMultiplier`; a browser is given the same limit in CSS. */
function limitedGrowth(sizeClass, multiplier) {
  if (Platform.OS !== 'web' || !multiplier) return undefined;
  const [fontSize, lineHeight] = TYPE_SCALE[sizeClass.replace('text-', '')].map(
    (points) => `min(${points / 16}rem, ${points * multiplier}px)`,
  );
  return { fontSize, lineHeight };
}

/** Size, weight and colour come from the props; `className` is for layout. `level` makes a heading. */
export default function AppText({
  variant = 'body',
  tone = 'ink',
  strong,
  level,
  className = '',
  ...props
}) {
  const font = (strong ?? VARIANTS[variant].strong) ? 'font-strong' : 'font-regular';
  return (
    <Text
      className={`web:min-w-0 ${VARIANTS[variant].size} ${font} ${TONES[tone]} ${className}`}
      style={limitedGrowth(VARIANTS[variant].size, props.maxFontSizeMultiplier)}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
    />
  );
}
