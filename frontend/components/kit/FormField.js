import { useController } from 'react-hook-form';
import { fieldErrorText } from '../../utils/errorText';
import PillField from './PillField';

/** A `PillField` bound to a react-hook-form field, whose error message is a code. */
export default function FormField({ control, name, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <PillField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldErrorText(fieldState.error?.message)}
      {...props}
    />
  );
}
