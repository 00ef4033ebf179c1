import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../kit/AppText';
import ColumnCell from './ColumnCell';

const figureLength = ({ picture, small, value }) => (picture || small ? 0 : value.length);

function Facts({ restaurant, stacked, title, facts }) {
  const { t } = useTranslation('compare');
  const { picture, value, faint, small, notes = [], dinersReport } = facts;
  const spoken = [value, ...notes, dinersReport].filter(Boolean).join(', ');

  return (
    <View
      accessible
      role="group"
      aria-label={t('cell', { name: restaurant.name, row: title, facts: spoken })}
      className={`items-center gap-0.5 px-1.5 ${stacked ? 'py-1.5' : ''}`}
    >
      {stacked && (
        <AppText variant="small" numberOfLines={2} className="max-w-full text-center">
          {restaurant.name}
        </AppText>
      )}
      {picture ?? (
        <AppText
          variant={small ? 'small' : 'heading'}
          tone={faint ? 'muted' : 'ink'}
          className="max-w-full text-center"
        >
          {value}
        </AppText>
      )}
      {notes.map((note, index) => (
        <AppText key={index} variant="caption" tone="muted" className="max-w-full text-center">
          {note}
        </AppText>
      ))}
      {dinersReport && (
        <View className="mt-0.5 max-w-full rounded-[11px] bg-page px-2 py-1">
          <AppText strong variant="caption" className="text-center">
            {dinersReport}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** One subject across the columns. `factsOf(restaurant)` gives a cell's words: see `rowFacts`. */
export default function CompareRow({ columns, title, hideTitle, factsOf }) {
  const cells = columns.map((column) => ({ column, facts: factsOf(column.restaurant) }));
  // An amount that broke across lines would read as another amount.
  const stacked = cells.some(
    ({ column, facts }) => column.stacked || figureLength(facts) > column.digitsThatFit,
  );

  return (
    <View className={`gap-1.5 py-2.5 ${hideTitle ? '' : 'border-t border-divider'}`}>
      {!hideTitle && (
        <AppText strong variant="small" level={3} className="px-3.5">
          {title}
        </AppText>
      )}
      <View className={stacked ? '' : 'flex-row'}>
        {cells.map(({ column, facts }) => (
          <ColumnCell key={column.restaurant.id} column={{ ...column, stacked }} name={title}>
            <Facts restaurant={column.restaurant} stacked={stacked} title={title} facts={facts} />
          </ColumnCell>
        ))}
      </View>
    </View>
  );
}
