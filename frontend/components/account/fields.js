import { LIMITS } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import FormField from '../kit/FormField';

export function EmailField(props) {
  const { t } = useTranslation('account');
  return (
    <FormField
      name="email"
      label={t('fields.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function KnownPasswordField(props) {
  return <FormField password autoComplete="current-password" {...props} />;
}

export function NewPasswordField(props) {
  const { t } = useTranslation('account');
  return (
    <FormField
      password
      name="password"
      label={t('fields.newPassword')}
      hint={t('fields.passwordHint', { count: LIMITS.shortestPassword })}
      autoComplete="new-password"
      enterKeyHint="go"
      {...props}
    />
  );
}
