import { signInSchema } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../providers/AccountProvider';
import PillButton from '../kit/PillButton';
import TextLink from '../kit/TextLink';
import AccountForm from './AccountForm';
import useReturnAfterSignIn from './useReturnAfterSignIn';

export default function SignInForm() {
  const { t } = useTranslation('account');
  const { signIn } = useAccount();
  const switchTo = useReturnAfterSignIn();

  return (
    <AccountForm
      words="signIn"
      fields={['email', 'password']}
      schema={signInSchema}
      send={signIn}
      leave="close"
    >
      <PillButton
        variant="secondary"
        label={t('signUp.title')}
        className="mx-3.5 mt-1"
        onPress={() => switchTo('/sign-up')}
      />
      <TextLink
        label={t('signIn.forgot')}
        className="self-center"
        onPress={() => switchTo('/reset-password')}
      />
    </AccountForm>
  );
}
