import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../providers/AppearanceProvider';

/** Gives the colour classes inside it their values. A web modal is outside the app's, so has its own. */
export default function PaletteScope({ className = '', children }) {
  const palette = usePalette();
  const colors = useMemo(
    () =>
      vars(
        Object.fromEntries(Object.entries(palette).map(([role, hex]) => [`--color-${role}`, hex])),
      ),
    [palette],
  );

  return (
    <View className={`flex-1 ${className}`} style={colors}>
      {children}
    </View>
  );
}
