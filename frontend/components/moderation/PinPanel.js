import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { geocoder } from '../../api/geocoder';
import { errorText } from '../../utils/errorText';
import FieldMessage from '../kit/FieldMessage';
import Panel from '../kit/Panel';
import PillButton from '../kit/PillButton';
import PinMap from '../map/PinMap';

/** Moves the form's `lat` and `lng`: by a tap on the map, or to the form's address. */
export default function PinPanel({ form }) {
  const { t } = useTranslation('moderation', { keyPrefix: 'listing' });
  const [lat, lng] = useWatch({ control: form.control, name: ['lat', 'lng'] });
  const [centre, setCentre] = useState({ lat, lng });

  function movePin(to) {
    form.setValue('lat', to.lat, { shouldDirty: true });
    form.setValue('lng', to.lng, { shouldDirty: true });
  }

  const lookUp = useMutation({
    mutationFn: (address) => (address === '' ? [] : geocoder.find(address)),
    onSuccess([place]) {
      if (!place) return;
      setCentre(place);
      movePin(place);
    },
  });
  const found = lookUp.data?.[0];
  const notFound = lookUp.isSuccess && !found && t('notFound');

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
        error={lookUp.isError ? errorText(lookUp.error) : notFound}
        hint={found ? t('found', { label: found.label }) : t('pinHint')}
      />
      <PillButton
        compact
        variant="secondary"
        label={t('findAddress')}
        busy={lookUp.isPending}
        onPress={() => lookUp.mutate(form.getValues('address').trim())}
      />
    </Panel>
  );
}
