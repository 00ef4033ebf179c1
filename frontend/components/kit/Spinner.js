import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../../providers/AppearanceProvider';
import AppText from './AppText';

export default function Spinner({ label }) {
  const { t } = useTranslation();
  const { brand } = usePalette();
  return (
    <View className="grow items-center justify-center gap-3 p-6">
      <ActivityIndicator size="large" color={brand} aria-label={label ?? t('loading')} />
      {label && (
        <AppText aria-hidden tone="muted" className="text-center">
          {label}
        </AppText>
      )}
    </View>
  );
}
