import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../providers/AccountProvider';
import MyClaims from '../claim/MyClaims';
import Divider from '../kit/Divider';
import MenuRow from '../kit/MenuRow';
import Page from '../kit/Page';
import Panel from '../kit/Panel';
import AppearancePanel from './AppearancePanel';
import GuestPanel from './GuestPanel';
import SignInSettings from './SignInSettings';
import UserPanel from './UserPanel';

export default function AccountHome() {
  const { t } = useTranslation('account');
  const { user } = useAccount();

  return (
    <Page tab title={t('title')}>
      {user ? <UserPanel /> : <GuestPanel />}
      {user && <MyClaims />}
      <AppearancePanel />
      <Panel flush icon="info" title={t('about.title')}>
        <MenuRow label={t('about.scores')} onPress={() => router.push('/how-scores-work')} />
        <Divider />
        <MenuRow label={t('credits.title')} onPress={() => router.push('/credits')} />
      </Panel>
      {user && <SignInSettings />}
    </Page>
  );
}
