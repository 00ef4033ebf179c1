import { router } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PageHeader from '../kit/PageHeader';
import PaletteScope from '../kit/PaletteScope';
import PillButton from '../kit/PillButton';
import StateMessage from '../kit/StateMessage';

/** Needs none of the app's providers, since one of them may be what crashed. */
export default function CrashMessage({ canLeave, onRecover }) {
  const { t } = useTranslation('crash');
  const { top, bottom } = useSafeAreaInsets();

  // A crash at launch would otherwise stay behind the splash screen.
  useEffect(() => {
    hide();
  }, []);

  const tryAgain = { label: t('tryAgain'), onPress: onRecover };

  function goToSearch() {
    router.dismissTo('/');
    onRecover();
  }

  return (
    <PaletteScope>
      <ScrollView
        role="main"
        className="bg-page"
        contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom }}
      >
        <PageHeader title={t('common:appName')} />
        <StateMessage
          icon="tools"
          title={t('title')}
          hint={t('hint')}
          action={canLeave ? { label: t('toSearch'), onPress: goToSearch } : tryAgain}
        >
          {canLeave && <PillButton variant="quiet" {...tryAgain} />}
        </StateMessage>
      </ScrollView>
    </PaletteScope>
  );
}
