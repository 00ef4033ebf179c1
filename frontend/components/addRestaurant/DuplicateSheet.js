import { useTranslation } from 'react-i18next';
import AppText from '../kit/AppText';
import MenuRow from '../kit/MenuRow';
import Panel from '../kit/Panel';
import PillButton from '../kit/PillButton';
import Sheet from '../kit/Sheet';

export default function DuplicateSheet({ candidates, onChoose, onAddAnyway, onClose }) {
  const { t } = useTranslation('addRestaurant');
  if (!candidates) return null;

  return (
    <Sheet
      visible
      title={t('duplicate.title')}
      footer={
        <PillButton variant="secondary" label={t('duplicate.addAnyway')} onPress={onAddAnyway} />
      }
      onClose={onClose}
    >
      <AppText>{t('duplicate.hint', { count: candidates.length })}</AppText>
      {candidates.map((restaurant) => (
        <Panel key={restaurant.id} flush>
          <MenuRow
            label={restaurant.name}
            hint={[restaurant.address, restaurant.cuisine].filter(Boolean).join(' · ')}
            onPress={() => onChoose(restaurant)}
          />
        </Panel>
      ))}
    </Sheet>
  );
}
