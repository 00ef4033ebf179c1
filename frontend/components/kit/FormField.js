import { useController } from 'react-hook-form';
import { fieldErrorText } from '../../utils/errorText';
import PillField from './PillField';

/** A `PillField` bound to a react-hook-form field, whose error message is a code. */
export default function FormField({ control, name, error, onEdit, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <PillField
      ref={ref}
      value={value ?? ''}
      onChangeText={(text) => {
        onChange(text);
        onEdit?.(text);
      }}
      onBlur={onBlur}
      error={error ?? fieldErrorText(fieldState.error?.message)}
      {...props}
    />
  );
}
