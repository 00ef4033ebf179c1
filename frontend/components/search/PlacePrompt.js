import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Page from '../kit/Page';
import Spinner from '../kit/Spinner';
import StateMessage from '../kit/StateMessage';
import TextLink from '../kit/TextLink';
import PlaceFinder from '../place/PlaceFinder';

/** Search before it has a place: first the wait for the device, then the city prompt. */
export default function PlacePrompt({ origin }) {
  const { t } = useTranslation('search');
  const { locator, choose, chooseDevice } = origin;
  const [retried, setRetried] = useState(false);

  function retry() {
    setRetried(true);
    chooseDevice();
  }

  return (
    <Page tab title={t('common:appName')}>
      {locator.locating && !retried ? (
        <View className="grow items-center justify-center">
          <View>
            <Spinner label={t('place.locating')} />
          </View>
          <TextLink label={t('place.typeInstead')} onPress={locator.cancel} />
        </View>
      ) : (
        <View className="w-full max-w-[420px] self-center">
          <StateMessage
            icon="location"
            title={t('place.promptTitle')}
            hint={t('place.promptHint')}
          />
          <PlaceFinder locator={locator} onChoose={choose} onLocate={retry} />
        </View>
      )}
    </Page>
  );
}
