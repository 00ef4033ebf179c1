import { signInSchema } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../providers/AccountProvider';
import { thenFocus } from '../../utils/forms';
import AppText from '../kit/AppText';
import FormError from '../kit/FormError';
import Page from '../kit/Page';
import Panel from '../kit/Panel';
import PillButton from '../kit/PillButton';
import TextLink from '../kit/TextLink';
import { EmailField, KnownPasswordField } from './fields';
import useAccountForm from './useAccountForm';
import useReturnAfterSignIn from './useReturnAfterSignIn';

export default function SignInForm() {
  const { t } = useTranslation('account');
  const switchTo = useReturnAfterSignIn();
  const { form, control, busy, submit } = useAccountForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    send: useAccount().signIn,
  });

  return (
    <Page title={t('signIn.title')} leave="close">
      <AppText tone="muted">{t('signIn.why')}</AppText>
      <Panel>
        <EmailField control={control} {...thenFocus(form, 'password')} />
        <KnownPasswordField
          control={control}
          name="password"
          label={t('fields.password')}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <FormError control={control} />
        <PillButton label={t('signIn.submit')} busy={busy} className="mt-1" onPress={submit} />
        <TextLink
          label={t('signIn.forgot')}
          className="-my-1.5 self-center"
          onPress={() => switchTo('/reset-password')}
        />
      </Panel>
      <AppText variant="small" tone="muted" className="pt-2 text-center">
        {t('signIn.newHere')}
      </AppText>
      <PillButton
        variant="secondary"
        label={t('signUp.title')}
        onPress={() => switchTo('/sign-up')}
      />
    </Page>
  );
}
