import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServerUser } from '../../api/claims';
import { useAccount } from '../../providers/AccountProvider';
import { useIsCramped } from '../../utils/useIsCramped';
import AppText from '../kit/AppText';
import Divider from '../kit/Divider';
import Glyph from '../kit/Glyph';
import MenuRow from '../kit/MenuRow';
import Panel from '../kit/Panel';

export default function UserPanel() {
  const { t } = useTranslation('account');
  const { user, updateUser } = useAccount();
  const serverUser = useServerUser();
  const cramped = useIsCramped();

  // The moderator role is granted on the server. If it can't be asked, the saved user stands.
  useEffect(() => {
    if (serverUser) updateUser(serverUser).catch(() => {});
  }, [serverUser, updateUser]);

  return (
    <Panel flush>
      <View className="flex-row items-center gap-3 p-3.5">
        {!cramped && (
          <View className="h-14 w-14 items-center justify-center rounded-full bg-band">
            <Glyph name="person" size={26} tone="brand" />
          </View>
        )}
        <View className="flex-1">
          <AppText variant="heading">{user.displayName}</AppText>
          <AppText variant="small" tone="muted">
            {user.email}
          </AppText>
        </View>
      </View>
      {user.role === 'moderator' && (
        <>
          <Divider />
          <MenuRow
            icon="inbox"
            label={t('moderation')}
            onPress={() => router.push('/moderation')}
          />
        </>
      )}
    </Panel>
  );
}
