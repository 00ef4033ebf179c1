import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { feeName } from '../fees/feeWords';
import FieldMessage from '../kit/FieldMessage';
import TextLink from '../kit/TextLink';
import ToggleSwitch from '../kit/ToggleSwitch';
import AmountChips from './AmountChips';
import AmountFields from './AmountFields';
import { FEE_ROWS, isChosen, MAX_PARTS, OFF_ROW, otherPresetAfter } from './feeRows';
import { problemText } from './refusalWords';

const OTHER_PRESET = { tipLowPct: 'tipHighPct', tipHighPct: 'tipLowPct' };

/** One fee of the form. `detailsLink` and `children` belong to a charge that is on the bill. */
export default function FeeRow({ field, currency, detailsLink, children, ref }) {
  const { t } = useTranslation('report');
  const form = useFormContext();
  const { field: control, fieldState } = useController({ name: field });
  // Only a diner who asked to type gets the keyboard; a restored draft does not raise it.
  const [askedToType, setAskedToType] = useState(false);

  const fee = FEE_ROWS[field];
  const row = control.value;
  const isService = fee.type === 'service_charge';
  const isTyping = row.on && row.typed;
  const isCharged = row.on && !isChosen(row, 0);
  const offersReceipt = isService || (fee.type === 'card_surcharge' && isTyping);
  // One line of links, so that tapping a chip moves nothing under the thumb.
  const offersAnotherPart =
    isService && isCharged && (isTyping || !detailsLink) && row.parts.length < MAX_PARTS;

  function change(next) {
    control.onChange(next);
    const other = OTHER_PRESET[field];
    if (other) form.setValue(other, otherPresetAfter(row, next, form.getValues(other)));
  }

  function startTyping(changes) {
    setAskedToType(true);
    change({ ...OFF_ROW, on: true, ...changes });
  }

  function toggle(on) {
    setAskedToType(false);
    change({ ...row, on, paidCash: false });
  }

  return (
    <View ref={ref} className="pb-2.5 pt-1">
      <ToggleSwitch
        label={feeName(fee.type)}
        hint={t(`hint.${fee.type}`, { defaultValue: '' }) || undefined}
        value={row.on}
        onValueChange={toggle}
        className="mb-0.5"
      />
      <AmountChips
        fee={fee}
        row={row}
        onChange={change}
        onType={() => startTyping(row.typed && row.subtotal === null && { parts: row.parts })}
      />
      {isTyping && (
        <AmountFields
          key={row.subtotal === null ? 'typed' : 'receipt'}
          fee={fee}
          row={row}
          currency={currency}
          errors={fieldState.error}
          autoFocus={askedToType}
          onChange={change}
        />
      )}
      <FieldMessage error={problemText(fieldState.error?.message)} className="px-1 pt-1" />
      {offersReceipt && (
        <View className="-mb-2 flex-row flex-wrap gap-x-4">
          {!(isTyping && row.subtotal !== null) && (
            <TextLink label={t('fromReceipt')} onPress={() => startTyping({ subtotal: '' })} />
          )}
          {isCharged && detailsLink}
          {offersAnotherPart && (
            <TextLink
              label={t('addCharge')}
              onPress={() => startTyping({ parts: [...row.parts, ''], subtotal: row.subtotal })}
            />
          )}
        </View>
      )}
      {isCharged && children && <View className="gap-2 pt-2">{children}</View>}
    </View>
  );
}
