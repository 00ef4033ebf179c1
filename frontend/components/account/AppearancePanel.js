import { useTranslation } from 'react-i18next';
import { APPEARANCES, useAppearance } from '../../providers/AppearanceProvider';
import { showToast } from '../../utils/feedback';
import ChipGroup from '../kit/ChipGroup';
import ChoiceChip from '../kit/ChoiceChip';
import Panel from '../kit/Panel';

const ICONS = { system: 'device-mobile', light: 'sun', dark: 'moon' };

export default function AppearancePanel() {
  const { t } = useTranslation('account');
  const { preference, setPreference } = useAppearance();
  const choose = (choice) => setPreference(choice).catch(() => showToast(t('appearance.notSaved')));

  return (
    <Panel icon="paintbrush" title={t('appearance.title')}>
      <ChipGroup label={t('appearance.title')}>
        {APPEARANCES.map((choice) => (
          <ChoiceChip
            key={choice}
            dense
            icon={ICONS[choice]}
            label={t(`appearance.${choice}`)}
            selected={choice === preference}
            className="grow"
            onPress={() => choose(choice)}
          />
        ))}
      </ChipGroup>
    </Panel>
  );
}
