import { LIMITS } from '@fee-guide/rules';
import i18n from '../locales';

/** A failed request in words. */
export const errorText = (error) =>
  i18n.t([`errors:api.${error?.code}`, 'errors:api.unknown'], { replace: LIMITS });

/** A field's error code, from a schema or from the API, in words. */
export const fieldErrorText = (code) =>
  code ? i18n.t([`errors:field.${code}`, 'errors:field.invalid'], { replace: LIMITS }) : undefined;

/**
 * Puts a refusal beside the fields of a react-hook-form form that it names. Any other failure goes
 * to the form as a whole, where `FormError` shows it.
 */
export function showRefusal(form, error) {
  const refused = Object.entries(error.fields ?? {}).filter(
    ([name]) => form.getValues(name) !== undefined,
  );
  refused.forEach(([name, code], index) =>
    form.setError(name, { message: code }, { shouldFocus: index === 0 }),
  );
  if (refused.length === 0) form.setError('root', { message: errorText(error) });
}
