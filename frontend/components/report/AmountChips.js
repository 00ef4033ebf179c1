import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../../utils/useTextScale';
import { feeAmount, feeName } from '../fees/feeWords';
import ChipGroup from '../kit/ChipGroup';
import ChoiceChip from '../kit/ChoiceChip';
import { chosenRow, isChosen, OFF_ROW } from './feeRows';

const CHIP_WIDTH = 47;
const MARGINS = 61;

/** Chips that do not fit one line are split evenly over two, rather than leaving one by itself. */
function useChipClass(slots, count) {
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  if (slots * CHIP_WIDTH * textScale <= width - MARGINS) return 'grow';
  return count > 6 ? 'min-w-[22%] grow' : 'min-w-[30%] grow';
}

/** The one-tap answers of a row. `onType` asks for a field to type any other amount in. */
export default function AmountChips({ fee, row, onChange, onType }) {
  const { t } = useTranslation('report');
  const amounts = [0, ...fee.common];
  const offersCash = fee.type === 'card_surcharge';
  const count = amounts.length + (offersCash ? 2 : 1);
  const className = useChipClass(offersCash ? count + 1 : count, count);
  const typeChip =
    fee.common.length > 0
      ? { icon: 'kebab-horizontal', 'aria-label': t('otherAmount') }
      : { label: t('enterAmount') };

  return (
    <ChipGroup label={feeName(fee.type)} className="!gap-x-[3px]">
      {offersCash && (
        <ChoiceChip
          dense
          className={className}
          label={t('paidCash')}
          selected={row.paidCash}
          onPress={() => onChange({ ...OFF_ROW, paidCash: true })}
        />
      )}
      {amounts.map((value) => (
        <ChoiceChip
          key={value}
          dense
          className={className}
          label={feeAmount({ mode: fee.mode, value })}
          selected={isChosen(row, value)}
          onPress={() => onChange(chosenRow(value))}
        />
      ))}
      <ChoiceChip
        dense
        className={className}
        {...typeChip}
        selected={row.on && row.typed}
        onPress={onType}
      />
    </ChipGroup>
  );
}
