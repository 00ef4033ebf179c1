import { useTranslation } from 'react-i18next';
import ChipGroup from '../kit/ChipGroup';
import ChoiceChip from '../kit/ChoiceChip';

const VIEWS = ['list', 'map'];

export default function ViewToggle({ view, onChange }) {
  const { t } = useTranslation('search');
  return (
    <ChipGroup label={t('view.label')}>
      {VIEWS.map((name) => (
        <ChoiceChip
          key={name}
          label={t(`view.${name}`)}
          selected={name === view}
          onPress={() => onChange(name)}
        />
      ))}
    </ChipGroup>
  );
}
