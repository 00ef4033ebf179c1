import { useFormState } from 'react-hook-form';
import Notice from './Notice';

/** The failure that `showRefusal` gave to a form as a whole. */
export default function FormError({ control }) {
  const { errors } = useFormState({ control });
  return errors.root ? <Notice tone="error" text={errors.root.message} /> : null;
}
