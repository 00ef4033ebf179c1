import { estimateSchema, parseAmount } from '@fee-guide/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

// The tip starts at 0 and has no presets: the app proposes none.
const BLANK_BILL = { subtotal: '', partySize: '1', tipPct: '0', byCard: true };

// "1.250" is ambiguous only until ",50" follows it.
const ERROR_DELAY_MS = 700;

/** Text that is read as a number, and then has to meet the rule of the field `name`. */
const typed = (name, { currency, whenBlank }) =>
  z
    .string()
    .transform((text, context) => {
      const { value, error } = parseAmount(text, { currency });
      if (error) context.addIssue({ code: 'custom', message: error });
      return value ?? whenBlank;
    })
    .pipe(estimateSchema.shape[name].nullable());

const typedBillSchema = (currency) =>
  estimateSchema.extend({
    subtotal: typed('subtotal', { currency, whenBlank: null }),
    partySize: typed('partySize', { whenBlank: 1 }),
    tipPct: typed('tipPct', { whenBlank: 0 }),
  });

export function useBillForm(currency) {
  const schema = useMemo(() => typedBillSchema(currency), [currency]);
  const { control } = useForm({
    defaultValues: BLANK_BILL,
    resolver: zodResolver(schema),
    mode: 'onChange',
    delayError: ERROR_DELAY_MS,
  });
  return { control, schema, currency };
}

/** `bill` follows the typing. It is null without a subtotal, and while an entry is `invalid`. */
export function useTypedBill({ control, schema }) {
  const { success, data } = schema.safeParse(useWatch({ control }));
  return { invalid: !success, bill: success && data.subtotal !== null ? data : null };
}
