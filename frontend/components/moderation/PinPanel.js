import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FieldMessage from '../kit/FieldMessage';
import Panel from '../kit/Panel';
import PillButton from '../kit/PillButton';
import PinMap from '../map/PinMap';
import PlaceChoiceSheet from '../place/PlaceChoiceSheet';
import usePlaceLookup from '../place/usePlaceLookup';

/** Moves the form's `lat` and `lng`: by a tap on the map, or to the form's address. */
export default function PinPanel({ form }) {
  const { t } = useTranslation('moderation', { keyPrefix: 'listing' });
  const [lat, lng] = useWatch({ control: form.control, name: ['lat', 'lng'] });
  const [centre, setCentre] = useState({ lat, lng });

  function movePin(to) {
    form.setValue('lat', to.lat, { shouldDirty: true });
    form.setValue('lng', to.lng, { shouldDirty: true });
  }

  const lookup = usePlaceLookup((place) => {
    setCentre(place);
    movePin(place);
  });

  return (
    <Panel title={t('pin')} icon="location">
      <View className="h-60">
        <PinMap
          key={`${centre.lat} ${centre.lng}`}
          centre={centre}
          pin={{ lat, lng }}
          onMovePin={movePin}
        />
      </View>
      <FieldMessage
        error={lookup.problem}
        hint={centre.label ? t('found', { label: centre.label }) : t('pinHint')}
      />
      <PillButton
        compact
        variant="secondary"
        label={t('findAddress')}
        busy={lookup.busy}
        onPress={() => lookup.find(form.getValues('address'))}
      />
      <PlaceChoiceSheet lookup={lookup} />
    </Panel>
  );
}
