import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FieldPair from '../kit/FieldPair';
import FormField from '../kit/FormField';
import ToggleSwitch from '../kit/ToggleSwitch';
import SubtotalField from './SubtotalField';

/** The fields of `useBillForm`. Without a `currency`, the subtotal shows no unit. */
export default function BillFields({ control, currency }) {
  const { t } = useTranslation('estimate');
  return (
    <>
      <SubtotalField control={control} currency={currency} />
      <FieldPair narrow>
        <FormField
          control={control}
          name="partySize"
          label={t('partySize')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <FormField
          control={control}
          name="tipPct"
          label={t('tip')}
          suffix="%"
          inputMode="decimal"
          selectTextOnFocus
        />
      </FieldPair>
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
