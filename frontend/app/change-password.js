import PasswordChangeForm from '../components/account/PasswordChangeForm';
import RequireAccount from '../components/navigation/RequireAccount';

export default function ChangePasswordRoute() {
  return (
    <RequireAccount>
      <PasswordChangeForm />
    </RequireAccount>
  );
}
