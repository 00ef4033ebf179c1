import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Page from '../kit/Page';
import StateMessage from '../kit/StateMessage';

export default function PageNotFound() {
  const { t } = useTranslation();
  return (
    <Page title={t('appName')}>
      <StateMessage
        icon="question"
        title={t('notFound.title')}
        hint={t('notFound.hint')}
        action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Page>
  );
}
