import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../providers/AccountProvider';
import { errorText } from '../../utils/errorText';
import { showToast } from '../../utils/feedback';
import AppText from '../kit/AppText';
import ConfirmDialog from '../kit/ConfirmDialog';
import Divider from '../kit/Divider';
import MenuRow from '../kit/MenuRow';
import Panel from '../kit/Panel';

export default function SignInSettings() {
  const { t } = useTranslation('account');
  const { signOut, deleteAccount } = useAccount();
  const [confirming, setConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(t('delete.done')),
  });

  const leave = () =>
    signOut().then(
      () => showToast(t('signOut.done')),
      (error) => showToast(errorText(error)),
    );

  function keepAccount() {
    setConfirming(false);
    deletion.reset();
  }

  return (
    <Panel flush icon="key" title={t('settings')}>
      <MenuRow label={t('change.title')} onPress={() => router.push('/change-password')} />
      <Divider />
      <MenuRow label={t('signOut.title')} endIcon="sign-out" onPress={leave} />
      <Divider />
      <MenuRow
        label={t('delete.title')}
        endIcon="trash"
        tone="error"
        onPress={() => setConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={confirming}
        title={t('delete.question')}
        message={t('delete.goes')}
        confirmLabel={t('delete.confirm')}
        cancelLabel={t('delete.keep')}
        busy={deletion.isPending}
        error={deletion.error && errorText(deletion.error)}
        onConfirm={() => deletion.mutate()}
        onCancel={keepAccount}
      >
        <AppText>{t('delete.stays')}</AppText>
        <AppText strong>{t('delete.final')}</AppText>
      </ConfirmDialog>
    </Panel>
  );
}
