import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../providers/AccountProvider';
import Page from '../kit/Page';
import StateMessage from '../kit/StateMessage';
import RequireAccount from '../navigation/RequireAccount';

function NotModerator() {
  const { t } = useTranslation('moderation');
  return (
    <Page title={t('title')}>
      <StateMessage
        icon="lock"
        title={t('notModerator.title')}
        hint={t('notModerator.hint')}
        action={{ label: t('notModerator.action'), onPress: () => router.dismissTo('/account') }}
      />
    </Page>
  );
}

export default function RequireModerator({ children }) {
  const { user } = useAccount();
  return (
    <RequireAccount>{user?.role === 'moderator' ? children : <NotModerator />}</RequireAccount>
  );
}
