import { LIMITS } from '@fee-guide/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showRefusal } from '../../utils/errorText';
import { thenFocus } from '../../utils/forms';
import AppText from '../kit/AppText';
import FormError from '../kit/FormError';
import FormField from '../kit/FormField';
import Page from '../kit/Page';
import Panel from '../kit/Panel';
import PillButton from '../kit/PillButton';

// Follows the user between signing in, signing up and resetting. In a link it would stay in history.
let typedEmail = '';
const rememberEmail = (text) => (typedEmail = text);

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };
const KNOWN_PASSWORD = { password: true, autoComplete: 'current-password' };
const NEW_PASSWORD = { name: 'password', password: true, autoComplete: 'new-password' };

const FIELDS = {
  displayName: { name: 'displayName', autoComplete: 'name', autoCapitalize: 'words' },
  email: {
    name: 'email',
    inputMode: 'email',
    autoComplete: 'email',
    onEdit: rememberEmail,
    ...AS_TYPED,
  },
  code: { name: 'code', autoComplete: 'one-time-code', ...AS_TYPED },
  password: { name: 'password', ...KNOWN_PASSWORD },
  currentPassword: { name: 'currentPassword', ...KNOWN_PASSWORD },
  firstPassword: NEW_PASSWORD,
  newPassword: NEW_PASSWORD,
};

/**
 * A screen of `fields` that calls `send(values)` once they pass `schema`, and shows a refusal in
 * place. `words` is the key of its title, intro and button; `children` follow the form.
 */
export default function AccountForm({ words, fields, schema, send, children, ...pageProps }) {
  const { t } = useTranslation('account');
  const names = fields.map((field) => FIELDS[field].name);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: Object.fromEntries(
      names.map((name) => [name, name === 'email' ? typedEmail : '']),
    ),
  });
  const busy = form.formState.isSubmitting;
  const validateAndSend = form.handleSubmit((values) =>
    send(values).then(
      () => rememberEmail(''),
      (error) => showRefusal(form, error),
    ),
  );
  // The return key still works while the button is busy.
  const submit = () => busy || validateAndSend();

  const returnKey = (next) =>
    next ? thenFocus(form, next) : { enterKeyHint: 'go', onSubmitEditing: submit };
  const passwordHint = t('passwordHint', { count: LIMITS.shortestPassword });

  return (
    <Page title={t(`${words}.title`)} {...pageProps}>
      <AppText tone="muted">{t(`${words}.intro`)}</AppText>
      <Panel>
        {fields.map((field, index) => (
          <FormField
            key={field}
            control={form.control}
            label={t(`fields.${field}`)}
            hint={FIELDS[field] === NEW_PASSWORD ? passwordHint : undefined}
            {...FIELDS[field]}
            {...returnKey(names[index + 1])}
          />
        ))}
        <FormError control={form.control} />
        <PillButton label={t(`${words}.submit`)} busy={busy} className="mt-1" onPress={submit} />
      </Panel>
      {children}
    </Page>
  );
}
