import { SEARCH } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import { SHIELD_COLORS } from '../../theme/palette';
import AppText from '../kit/AppText';
import ChipGroup from '../kit/ChipGroup';
import ChoiceChip from '../kit/ChoiceChip';
import Panel from '../kit/Panel';
import PillButton from '../kit/PillButton';
import Sheet from '../kit/Sheet';
import ToggleSwitch from '../kit/ToggleSwitch';
import { hasFilters, NO_FILTERS } from './criteria';

const BANDS = Object.keys(SHIELD_COLORS);
const FEE_FILTERS = ['noServiceCharge', 'noCardSurcharge'];

export default function FilterSheet({ visible, criteria, onChange, onClose }) {
  const { t } = useTranslation('search');
  const isOn = (band) => criteria.shields.includes(band);
  const toggle = (toggled) =>
    onChange({ shields: BANDS.filter((band) => isOn(band) !== (band === toggled)) });

  const footer = (
    <>
      <PillButton label={t('filters.done')} onPress={onClose} />
      <PillButton
        variant="quiet"
        compact
        label={t('filters.clear')}
        disabled={!hasFilters(criteria)}
        onPress={() => onChange(NO_FILTERS)}
      />
    </>
  );

  return (
    <Sheet visible={visible} title={t('filters.title')} footer={footer} onClose={onClose}>
      <Panel icon="location" title={t('filters.radius')}>
        <ChipGroup label={t('filters.radius')}>
          {SEARCH.radiiKm.map((km) => (
            <ChoiceChip
              key={km}
              dense
              label={t('common:distance', { km })}
              selected={km === criteria.radiusKm}
              className="grow"
              onPress={() => onChange({ radiusKm: km })}
            />
          ))}
        </ChipGroup>
      </Panel>
      <Panel icon="shield-check" title={t('filters.shield')}>
        <ChipGroup role="group" label={t('filters.shield')}>
          {BANDS.map((band) => (
            <ChoiceChip
              key={band}
              dense
              role="checkbox"
              label={t(`common:shield.${band}`)}
              selected={isOn(band)}
              className="grow"
              onPress={() => toggle(band)}
            />
          ))}
        </ChipGroup>
      </Panel>
      <Panel icon="note" title={t('filters.fees')}>
        {FEE_FILTERS.map((name) => (
          <ToggleSwitch
            key={name}
            label={t(`filters.${name}`)}
            value={criteria[name]}
            onValueChange={(on) => onChange({ [name]: on })}
          />
        ))}
        <AppText variant="small" tone="muted">
          {t('filters.verifiedOnly')}
        </AppText>
      </Panel>
    </Sheet>
  );
}
