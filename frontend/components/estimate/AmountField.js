import { useController } from 'react-hook-form';
import { useMaskedInputProps } from 'react-native-mask-input';
import FormField from '../kit/FormField';
import { amountMask } from './amountMask';

/** A form field that takes only a number. */
export default function AmountField({ control, name, ...props }) {
  const { field } = useController({ control, name });
  const { onChangeText } = useMaskedInputProps({
    value: field.value,
    mask: amountMask,
    onChangeText: (masked) => field.onChange(masked),
  });

  return (
    <FormField
      control={control}
      name={name}
      inputMode="decimal"
      autoComplete="off"
      onChangeText={onChangeText}
      {...props}
    />
  );
}
