import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../kit/AppText';
import GlyphButton from '../kit/GlyphButton';
import Tappable from '../kit/Tappable';
import ColumnCell from './ColumnCell';

function ColumnHead({ column, inOneLine }) {
  const { t } = useTranslation('compare');
  const { id, name } = column.restaurant;

  return (
    <View className={`grow items-center ${inOneLine ? 'flex-row pl-3' : 'px-1.5 pt-1'}`}>
      <Tappable
        role="link"
        className={`justify-center ${inOneLine ? 'flex-1 py-2' : 'grow self-stretch'}`}
        onPress={() => router.push(`/restaurant/${id}`)}
      >
        <AppText
          strong
          variant={inOneLine ? 'label' : 'small'}
          tone="on-brand"
          numberOfLines={3}
          className={inOneLine ? '' : 'text-center'}
        >
          {name}
        </AppText>
      </Tappable>
      <GlyphButton
        icon="x-circle"
        size={18}
        tone="on-brand"
        label={t('remove', { name })}
        onPress={() => column.motion.foldAway()}
      />
    </View>
  );
}

/** Each restaurant's name, which opens it, and the button that removes its column. */
export default function ColumnHeads({ columns }) {
  const [{ stacked }] = columns;
  return (
    <View className={`overflow-hidden rounded-panel bg-brand ${stacked ? '' : 'flex-row'}`}>
      {columns.map((column) => (
        <ColumnCell key={column.restaurant.id} column={column} name="head">
          <ColumnHead column={column} inOneLine={stacked || columns.length < 3} />
        </ColumnCell>
      ))}
    </View>
  );
}
