import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../providers/AccountProvider';
import { dotted } from '../fees/feeWords';
import AppText from '../kit/AppText';
import Divider from '../kit/Divider';
import MenuRow from '../kit/MenuRow';
import Panel from '../kit/Panel';
import Tag from '../kit/Tag';

function ListingAction({ name, icon, href }) {
  const { t } = useTranslation('restaurant');
  return (
    <>
      <Divider />
      <MenuRow
        icon={icon}
        label={t(`actions.${name}`)}
        hint={t(`actions.${name}Hint`)}
        onPress={() => router.push(href)}
      />
    </>
  );
}

export default function AboutPanel({ restaurant }) {
  const { t } = useTranslation('restaurant');
  const { user } = useAccount();
  const { id, name, address, cuisine, claimed, credit } = restaurant;

  return (
    <Panel flush title={t('about.title')} icon="location">
      <View className="gap-1 p-3.5">
        <AppText variant="label">{dotted(name, cuisine)}</AppText>
        <AppText selectable>{address || t('about.noAddress')}</AppText>
        {claimed && <Tag icon="check" label={t('about.claimed')} />}
        {credit && (
          <AppText variant="caption" tone="muted">
            {t('about.credit', { credit })}
          </AppText>
        )}
      </View>
      {!claimed && <ListingAction name="claim" icon="key" href={`/restaurant/${id}/claim`} />}
      {user?.role === 'moderator' && (
        <ListingAction name="correct" icon="pencil" href={`/moderation/restaurant/${id}`} />
      )}
    </Panel>
  );
}
