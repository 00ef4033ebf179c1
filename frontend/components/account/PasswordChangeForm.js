import { passwordChangeSchema } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import { changePassword } from '../../api/accounts';
import { showToast } from '../../utils/feedback';
import { goBack } from '../../utils/navigation';
import AccountForm from './AccountForm';

export default function PasswordChangeForm() {
  const { t } = useTranslation('account');

  async function send(passwords) {
    await changePassword(passwords);
    showToast(t('passwordChanged'));
    goBack('/account');
  }

  return (
    <AccountForm
      words="change"
      fields={['currentPassword', 'newPassword']}
      schema={passwordChangeSchema}
      send={send}
      backTo="/account"
    />
  );
}
