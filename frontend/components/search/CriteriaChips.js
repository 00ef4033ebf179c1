import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import ChoiceChip from '../kit/ChoiceChip';
import { countSheetFilters } from './criteria';
import FilterSheet from './FilterSheet';
import SortSheet from './SortSheet';

export default function CriteriaChips({ criteria, onChange, children }) {
  const { t } = useTranslation('search');
  const [sheet, setSheet] = useState(null);
  const sheetProps = { criteria, onChange, onClose: () => setSheet(null) };
  const count = countSheetFilters(criteria);

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-4 py-2.5"
      >
        <ChoiceChip
          role="button"
          label={t(`sort.chip.${criteria.sort}`)}
          onPress={() => setSheet('sort')}
        />
        <ChoiceChip
          role="checkbox"
          label={t('filters.openNow')}
          selected={criteria.openNow}
          onPress={() => onChange({ openNow: !criteria.openNow })}
        />
        <ChoiceChip
          role="button"
          label={count > 0 ? t('filters.chip', { count }) : t('filters.title')}
          selected={count > 0}
          onPress={() => setSheet('filters')}
        />
        {children}
      </ScrollView>
      <SortSheet visible={sheet === 'sort'} {...sheetProps} />
      <FilterSheet visible={sheet === 'filters'} {...sheetProps} />
    </View>
  );
}
