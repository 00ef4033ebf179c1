import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { showRefusal } from '../../utils/errorText';

/** A form that calls `send(values)` once they pass `schema`, and shows a refusal in place. */
export default function useAccountForm({ schema, defaultValues, send }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const busy = form.formState.isSubmitting;
  const validateAndSend = form.handleSubmit((values) =>
    send(values).catch((error) => showRefusal(form, error)),
  );

  // The return key still works while the button is busy.
  const submit = () => busy || validateAndSend();

  return { form, control: form.control, busy, submit };
}
