import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCompareSet } from '../../providers/CompareSetProvider';
import AppText from '../kit/AppText';
import GlyphButton from '../kit/GlyphButton';
import Panel from '../kit/Panel';
import ShieldBadge from '../kit/ShieldBadge';
import StateMessage from '../kit/StateMessage';

/** `restaurant` is the one selected so far, if any. */
export default function TooFewSelected({ restaurant }) {
  const { t } = useTranslation('compare');
  const { remove } = useCompareSet();

  return (
    <>
      {restaurant && (
        <Panel flush>
          <View className="flex-row items-center gap-3 py-2 pl-3.5 pr-1">
            <ShieldBadge size="small" score={restaurant.score} shield={restaurant.shield} />
            <AppText variant="label" className="flex-1">
              {restaurant.name}
            </AppText>
            <GlyphButton
              icon="x-circle"
              label={t('remove', { name: restaurant.name })}
              onPress={() => remove(restaurant.id)}
            />
          </View>
        </Panel>
      )}
      <StateMessage
        icon="columns"
        title={t('tooFew.title')}
        hint={t('tooFew.hint')}
        action={{ label: t('tooFew.action'), onPress: () => router.navigate('/') }}
      />
    </>
  );
}
