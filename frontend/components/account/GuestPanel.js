import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import AppText from '../kit/AppText';
import Panel from '../kit/Panel';
import PillButton from '../kit/PillButton';

export default function GuestPanel() {
  const { t } = useTranslation('account');
  return (
    <Panel icon="person" title={t('guest')}>
      <AppText>{t('signIn.intro')}</AppText>
      <PillButton label={t('signIn.title')} onPress={() => router.push('/sign-in')} />
      <PillButton
        variant="secondary"
        label={t('signUp.title')}
        onPress={() => router.push('/sign-up')}
      />
    </Panel>
  );
}
