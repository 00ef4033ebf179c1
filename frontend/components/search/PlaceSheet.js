import { useTranslation } from 'react-i18next';
import Sheet from '../kit/Sheet';
import PlaceFinder from '../place/PlaceFinder';

export default function PlaceSheet({ visible, origin, onClose }) {
  const { t } = useTranslation('search');

  function choose(place) {
    origin.choose(place);
    onClose();
  }

  return (
    <Sheet visible={visible} title={t('place.change')} onClose={onClose}>
      <PlaceFinder
        locator={origin.locator}
        onChoose={choose}
        onLocate={() => origin.chooseDevice(onClose)}
      />
    </Sheet>
  );
}
