import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';

/**
 * One of a `ChipGroup` by default. Use role "checkbox" for a chip that toggles, and "button" for
 * one that acts. A chip with only an `icon` needs an `aria-label`.
 */
export default function ChoiceChip({
  label,
  icon,
  selected = false,
  role = 'radio',
  dense,
  className = '',
  ...props
}) {
  const tone = selected ? 'on-brand' : 'brand';
  const colors = selected ? 'border-brand bg-brand' : 'border-line bg-panel';

  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-[22px] border py-1 ${dense ? 'px-1.5' : 'px-3'} ${colors} ${className}`}
      {...props}
    >
      {icon && <Glyph name={icon} size={16} tone={tone} />}
      {label && (
        <AppText strong variant="small" tone={tone} className="shrink text-center">
          {label}
        </AppText>
      )}
    </Tappable>
  );
}
