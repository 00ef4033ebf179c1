import Octicons from '@expo/vector-icons/Octicons';
import { usePalette } from '../../providers/AppearanceProvider';

/** A decorative Octicon. `tone` is a role of the palette. */
export default function Glyph({ name, size = 18, tone = 'ink' }) {
  return <Octicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
