import { signUpSchema } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../providers/AccountProvider';
import TextLink from '../kit/TextLink';
import AccountForm from './AccountForm';
import useReturnAfterSignIn from './useReturnAfterSignIn';

export default function SignUpForm() {
  const { t } = useTranslation('account');
  const { signUp } = useAccount();
  const switchTo = useReturnAfterSignIn();

  return (
    <AccountForm
      words="signUp"
      fields={['displayName', 'email', 'firstPassword']}
      schema={signUpSchema}
      send={signUp}
      leave="close"
    >
      <TextLink
        label={t('signUp.haveAccount')}
        className="self-center"
        onPress={() => switchTo('/sign-in')}
      />
    </AccountForm>
  );
}
