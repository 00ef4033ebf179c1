import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { errorText } from '../../utils/errorText';
import AppText from '../kit/AppText';
import Notice from '../kit/Notice';
import Page from '../kit/Page';
import PillButton from '../kit/PillButton';
import PinMap from '../map/PinMap';
import LocateButton from '../place/LocateButton';
import useLocator from '../place/useLocator';

function useAndroidBack(onBack) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}

export default function PinStep({ details, place, busy, error, onPlace, onBack, onConfirm }) {
  const { t } = useTranslation('addRestaurant');
  const [pin, setPin] = useState(place);
  const locator = useLocator({ precise: true });
  useAndroidBack(onBack);

  function moveToDevice(position) {
    onPlace({ ...position, precision: 'device' });
    setPin(position);
  }

  const footer = (
    <>
      {error && <Notice tone="error" text={errorText(error)} />}
      <PillButton label={t('pin.confirm')} busy={busy} onPress={() => onConfirm(pin)} />
    </>
  );

  return (
    <Page title={t('pin.title')} footer={footer} onLeave={onBack}>
      <View className="px-1">
        <AppText variant="heading">{details.name}</AppText>
        <AppText variant="small" tone="muted">
          {details.address}
        </AppText>
      </View>
      <Notice
        icon="location"
        title={place.label && t('pin.found', { label: place.label })}
        text={t(`pin.precision.${place.precision}`)}
      />
      <View className="min-h-[240px] grow">
        <PinMap key={`${place.lat} ${place.lng}`} centre={place} pin={pin} onMovePin={setPin} />
      </View>
      <LocateButton locator={locator} onPress={() => locator.locate(moveToDevice)} />
    </Page>
  );
}
