import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ToggleSwitch from '../kit/ToggleSwitch';
import AmountField from './AmountField';

/** The fields of `useBillForm`. Without a `currency`, the subtotal shows no unit. */
export default function BillFields({ control, currency }) {
  const { t } = useTranslation('estimate');
  return (
    <>
      <AmountField
        control={control}
        name="subtotal"
        label={t('subtotal')}
        hint={t('subtotalHint')}
        suffix={currency}
      />
      <View className="flex-row gap-3">
        <AmountField
          control={control}
          name="partySize"
          selectTextOnFocus
          label={t('partySize')}
          inputMode="numeric"
          className="flex-1"
        />
        <AmountField
          control={control}
          name="tipPct"
          selectTextOnFocus
          label={t('tip')}
          suffix="%"
          className="flex-1"
        />
      </View>
      <Controller
        control={control}
        name="byCard"
        render={({ field }) => (
          <ToggleSwitch
            label={t('byCard')}
            value={field.value}
            onValueChange={field.onChange}
            className="px-1"
          />
        )}
      />
    </>
  );
}
