import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FieldMessage from '../kit/FieldMessage';
import PillButton from '../kit/PillButton';

export default function LocateButton({ locator, onPress }) {
  const { t } = useTranslation('search');
  return (
    <View className="gap-1.5">
      <PillButton
        variant="secondary"
        icon="location"
        label={t('place.useMine')}
        busy={locator.locating}
        onPress={onPress}
      />
      <FieldMessage
        aria-live="polite"
        hint={locator.problem && t(`place.${locator.problem}`)}
        className="px-1 text-center"
      />
    </View>
  );
}
