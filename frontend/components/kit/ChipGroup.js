import { View } from 'react-native';

/** A wrapping row of chips. `label` names it for screen readers. */
export default function ChipGroup({ label, role = 'radiogroup', className = '', ...props }) {
  return (
    <View
      role={role}
      aria-label={label}
      className={`flex-row flex-wrap gap-1.5 ${className}`}
      {...props}
    />
  );
}
