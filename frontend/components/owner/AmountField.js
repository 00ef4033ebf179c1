import FormField from '../kit/FormField';

/** A percentage, or with `mode` 'flat' an amount of the `currency`. */
export default function AmountField({ mode, currency, ...props }) {
  return <FormField inputMode="decimal" suffix={mode === 'flat' ? currency : '%'} {...props} />;
}
