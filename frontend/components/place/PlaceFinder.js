import { LIMITS } from '@fee-guide/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PillButton from '../kit/PillButton';
import PillField from '../kit/PillField';
import LocateButton from './LocateButton';
import PlaceChoices from './PlaceChoices';
import usePlaceLookup from './usePlaceLookup';

/** The city prompt: a typed place, or the device's position. */
export default function PlaceFinder({ locator, onLocate, onChoose }) {
  const { t } = useTranslation('search');
  const [text, setText] = useState('');
  const lookup = usePlaceLookup(onChoose);

  function type(typed) {
    setText(typed);
    lookup.reset();
    locator.cancel();
  }

  const find = () => lookup.find(text);

  return (
    <View className="w-full gap-3">
      <PillField
        label={t('place.label')}
        placeholder={t('place.placeholder')}
        icon="location"
        value={text}
        maxLength={LIMITS.address}
        error={lookup.problem}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={type}
        onSubmitEditing={find}
      />
      {lookup.choices ? (
        <PlaceChoices title={t('place.which')} lookup={lookup} />
      ) : (
        <PillButton label={t('place.find')} busy={lookup.busy} onPress={find} />
      )}
      <LocateButton locator={locator} onPress={onLocate} />
    </View>
  );
}
