import { signUpSchema } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../providers/AccountProvider';
import { thenFocus } from '../../utils/forms';
import AppText from '../kit/AppText';
import FormError from '../kit/FormError';
import FormField from '../kit/FormField';
import Page from '../kit/Page';
import Panel from '../kit/Panel';
import PillButton from '../kit/PillButton';
import TextLink from '../kit/TextLink';
import { EmailField, NewPasswordField } from './fields';
import useAccountForm from './useAccountForm';
import useReturnAfterSignIn from './useReturnAfterSignIn';

export default function SignUpForm() {
  const { t } = useTranslation('account');
  const switchTo = useReturnAfterSignIn();
  const { form, control, busy, submit } = useAccountForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    send: useAccount().signUp,
  });

  return (
    <Page title={t('signUp.title')} leave="close">
      <AppText tone="muted">{t('signUp.privacy')}</AppText>
      <Panel>
        <FormField
          control={control}
          name="displayName"
          label={t('fields.displayName')}
          autoComplete="name"
          autoCapitalize="words"
          {...thenFocus(form, 'email')}
        />
        <EmailField control={control} {...thenFocus(form, 'password')} />
        <NewPasswordField control={control} label={t('fields.password')} onSubmitEditing={submit} />
        <FormError control={control} />
        <PillButton label={t('signUp.submit')} busy={busy} className="mt-1" onPress={submit} />
      </Panel>
      <TextLink
        label={t('signUp.haveAccount')}
        className="self-center"
        onPress={() => switchTo('/sign-in')}
      />
    </Page>
  );
}
