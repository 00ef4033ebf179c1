import { passwordResetSchema } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import { resetPassword } from '../../api/accounts';
import { useAccount } from '../../providers/AccountProvider';
import { showToast } from '../../utils/feedback';
import AccountForm from './AccountForm';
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

  return (
    <AccountForm
      words="reset"
      fields={['email', 'code', 'newPassword']}
      schema={passwordResetSchema}
      send={send}
      onLeave={() => switchTo('/sign-in')}
    />
  );
}
