import { useTranslation } from 'react-i18next';
import Sheet from '../kit/Sheet';
import PlaceChoices from './PlaceChoices';

/** Opens when a `usePlaceLookup` has found several places. */
export default function PlaceChoiceSheet({ lookup }) {
  const { t } = useTranslation('search');
  return (
    <Sheet visible={Boolean(lookup.choices)} title={t('place.which')} onClose={lookup.reset}>
      <PlaceChoices lookup={lookup} />
    </Sheet>
  );
}
