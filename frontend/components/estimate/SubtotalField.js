import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMaskedInputProps } from 'react-native-mask-input';
import FormField from '../kit/FormField';
import { amountMask } from './amountMask';

export default function SubtotalField({ control, currency }) {
  const { t } = useTranslation('estimate');
  const { field } = useController({ control, name: 'subtotal' });
  const { onChangeText } = useMaskedInputProps({
    value: field.value,
    mask: amountMask,
    onChangeText: (masked) => field.onChange(masked),
  });

  return (
    <FormField
      control={control}
      name="subtotal"
      label={t('subtotal')}
      hint={t('subtotalHint')}
      suffix={currency}
      inputMode="decimal"
      autoComplete="off"
      onChangeText={onChangeText}
    />
  );
}
