import Glyph from './Glyph';
import Tappable from './Tappable';

/** An icon alone. `label` names it for screen readers. */
export default function GlyphButton({ icon, label, size = 20, tone, className = '', ...props }) {
  return (
    <Tappable
      aria-label={label}
      className={`items-center justify-center rounded-full ${className}`}
      {...props}
    >
      <Glyph name={icon} size={size} tone={tone} />
    </Tappable>
  );
}
