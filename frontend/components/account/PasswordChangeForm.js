import { passwordChangeSchema } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import { changePassword } from '../../api/accounts';
import { showToast } from '../../utils/feedback';
import { thenFocus } from '../../utils/forms';
import { goBack } from '../../utils/navigation';
import AppText from '../kit/AppText';
import FormError from '../kit/FormError';
import Page from '../kit/Page';
import Panel from '../kit/Panel';
import PillButton from '../kit/PillButton';
import { KnownPasswordField, NewPasswordField } from './fields';
import useAccountForm from './useAccountForm';

export default function PasswordChangeForm() {
  const { t } = useTranslation('account');

  async function send(passwords) {
    await changePassword(passwords);
    showToast(t('passwordChanged'));
    goBack('/account');
  }

  const { form, control, busy, submit } = useAccountForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', password: '' },
    send,
  });

  return (
    <Page title={t('change.title')} backTo="/account">
      <AppText tone="muted">{t('change.effect')}</AppText>
      <Panel>
        <KnownPasswordField
          control={control}
          name="currentPassword"
          label={t('fields.currentPassword')}
          {...thenFocus(form, 'password')}
        />
        <NewPasswordField control={control} onSubmitEditing={submit} />
        <FormError control={control} />
        <PillButton label={t('change.submit')} busy={busy} className="mt-1" onPress={submit} />
      </Panel>
    </Page>
  );
}
