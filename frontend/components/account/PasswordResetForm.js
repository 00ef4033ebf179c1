import { passwordResetSchema } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import { resetPassword } from '../../api/accounts';
import { useAccount } from '../../providers/AccountProvider';
import { showToast } from '../../utils/feedback';
import { thenFocus } from '../../utils/forms';
import AppText from '../kit/AppText';
import FormError from '../kit/FormError';
import FormField from '../kit/FormField';
import Page from '../kit/Page';
import Panel from '../kit/Panel';
import PillButton from '../kit/PillButton';
import { EmailField, NewPasswordField } from './fields';
import useAccountForm from './useAccountForm';
import useReturnAfterSignIn from './useReturnAfterSignIn';

export default function PasswordResetForm() {
  const { t } = useTranslation('account');
  const { signIn } = useAccount();
  const switchTo = useReturnAfterSignIn();

  async function send({ email, code, password }) {
    await resetPassword({ email, code, password });
    showToast(t('passwordChanged'));
    // The code is spent by now, so this form can no longer help if signing in fails.
    await signIn({ email, password }).catch(() => switchTo('/sign-in'));
  }

  const { form, control, busy, submit } = useAccountForm({
    schema: passwordResetSchema,
    defaultValues: { email: '', code: '', password: '' },
    send,
  });

  return (
    <Page title={t('reset.title')} onLeave={() => switchTo('/sign-in')}>
      <AppText tone="muted">{t('reset.how')}</AppText>
      <Panel>
        <EmailField control={control} {...thenFocus(form, 'code')} />
        <FormField
          control={control}
          name="code"
          label={t('fields.code')}
          autoComplete="one-time-code"
          autoCapitalize="none"
          autoCorrect={false}
          {...thenFocus(form, 'password')}
        />
        <NewPasswordField control={control} onSubmitEditing={submit} />
        <FormError control={control} />
        <PillButton label={t('reset.submit')} busy={busy} className="mt-1" onPress={submit} />
      </Panel>
    </Page>
  );
}
