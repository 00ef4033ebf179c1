import { useTranslation } from 'react-i18next';
import PillButton from '../kit/PillButton';
import StateMessage from '../kit/StateMessage';
import { hasFilters, NO_FILTERS, widerRadius } from './criteria';
import { openAddRestaurant } from './links';

export default function NoResults({ search, onChange }) {
  const { t } = useTranslation('search');
  const { q, radiusKm } = search;
  const wider = widerRadius(radiusKm);
  const add = { label: t('results.add'), icon: 'plus', onPress: () => openAddRestaurant(q) };
  const clear = { label: t('filters.clear'), onPress: () => onChange(NO_FILTERS) };

  const { cause, icon, action } = hasFilters(search)
    ? { cause: 'filters', icon: 'filter', action: clear }
    : { cause: q ? 'text' : 'area', icon: q ? 'search' : 'location', action: add };

  return (
    <StateMessage
      icon={icon}
      title={t(`empty.${cause}.title`)}
      hint={t(`empty.${cause}.hint`, { q, km: radiusKm })}
      action={action}
    >
      {wider && (
        <PillButton
          compact
          variant="quiet"
          label={t('empty.widen', { km: wider })}
          onPress={() => onChange({ radiusKm: wider })}
        />
      )}
    </StateMessage>
  );
}
