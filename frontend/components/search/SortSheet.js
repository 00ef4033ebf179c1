import { SEARCH } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import AppText from '../kit/AppText';
import ChipGroup from '../kit/ChipGroup';
import ChoiceChip from '../kit/ChoiceChip';
import Sheet from '../kit/Sheet';

export default function SortSheet({ visible, criteria, onChange, onClose }) {
  const { t } = useTranslation('search');

  function choose(sort) {
    onChange({ sort });
    onClose();
  }

  return (
    <Sheet visible={visible} title={t('sort.title')} onClose={onClose}>
      <ChipGroup label={t('sort.title')}>
        {SEARCH.sorts.map((sort) => (
          <ChoiceChip
            key={sort}
            label={t(`sort.${sort}`)}
            selected={sort === criteria.sort}
            className="grow"
            onPress={() => choose(sort)}
          />
        ))}
      </ChipGroup>
      <AppText variant="small" tone="muted">
        {t('sort.hint')}
      </AppText>
    </Sheet>
  );
}
