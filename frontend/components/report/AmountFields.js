import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPercent } from '../../utils/format';
import { feeName } from '../fees/feeWords';
import AppText from '../kit/AppText';
import GlyphButton from '../kit/GlyphButton';
import PillField from '../kit/PillField';
import { readRow } from './formValues';
import { problemText } from './refusalWords';

const LONGEST_AMOUNT = 24;

/** The fields of a row being typed: its one amount, several that add up, or those of a receipt. */
export default function AmountFields({ fee, row, currency, errors, autoFocus, onChange }) {
  const { t } = useTranslation('report');
  const fromReceipt = row.subtotal !== null;
  const isSum = row.parts.length > 1;
  const { value } = readRow(fee.field, row, currency);
  const amountProps = { inputMode: 'decimal', maxLength: LONGEST_AMOUNT, selectTextOnFocus: true };

  const setParts = (parts) => onChange({ ...row, parts });
  const labelOf = (number) =>
    isSum
      ? t('field.part', { number })
      : t(`field.${fromReceipt ? 'receipt' : fee.mode}`, { fee: feeName(fee.type) });

  return (
    <View className="gap-2 pt-2">
      {fromReceipt && (
        <PillField
          {...amountProps}
          label={t('field.subtotal')}
          hint={t('field.subtotalHint')}
          suffix={currency}
          value={row.subtotal}
          error={problemText(errors?.subtotal?.message)}
          autoFocus={autoFocus}
          onChangeText={(subtotal) => onChange({ ...row, subtotal })}
        />
      )}
      {row.parts.map((text, index) => (
        <PillField
          key={index}
          {...amountProps}
          label={labelOf(index + 1)}
          suffix={fromReceipt || fee.mode === 'flat' ? currency : '%'}
          value={text}
          error={problemText(errors?.parts?.[index]?.message)}
          autoFocus={autoFocus && index === row.parts.length - 1 && (isSum || !fromReceipt)}
          onChangeText={(typed) =>
            setParts(row.parts.map((old, at) => (at === index ? typed : old)))
          }
          accessory={
            isSum && (
              <GlyphButton
                icon="x"
                tone="muted"
                label={t('field.removePart', { number: index + 1 })}
                onPress={() => setParts(row.parts.filter((_, at) => at !== index))}
              />
            )
          }
        />
      ))}
      {(fromReceipt || isSum) && value !== undefined && (
        <AppText variant="label" aria-live="polite" className="px-1">
          {t('comesTo', { percent: formatPercent(value) })}
        </AppText>
      )}
    </View>
  );
}
