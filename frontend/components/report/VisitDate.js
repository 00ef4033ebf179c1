import { addDays, deviceVisitWindow, isExpired, LIVE_DAYS, utcDate } from '@fee-guide/rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMaskedInputProps } from 'react-native-mask-input';
import { formatDay } from '../../utils/format';
import { useWallClock } from '../hours/useWallClock';
import AppText from '../kit/AppText';
import ChipGroup from '../kit/ChipGroup';
import ChoiceChip from '../kit/ChoiceChip';
import FieldMessage from '../kit/FieldMessage';
import Notice from '../kit/Notice';
import PillField from '../kit/PillField';
import { dateMask } from './dateMask';
import DatePicker from './DatePicker';
import { readDate } from './formValues';
import { problemText } from './refusalWords';

/** The restaurant's name and the day of the visit: today, yesterday, or one picked or typed. */
export default function VisitDate({ restaurantName, ref }) {
  const { t } = useTranslation('report');
  const { field, fieldState } = useController({ name: 'visitDate' });
  const [askedToType, setAskedToType] = useState(false);
  const masked = useMaskedInputProps({
    mask: dateMask,
    value: field.value,
    onChangeText(text) {
      setAskedToType(true);
      field.onChange(text);
    },
  });

  const today = useWallClock().slice(0, 10);
  const nearDays = { today, yesterday: addDays(today, -1) };
  const isOtherDay = askedToType || !Object.values(nearDays).includes(field.value);
  const date = readDate(field.value);
  const error = problemText(fieldState.error?.message);

  function chooseNearDay(day) {
    setAskedToType(false);
    field.onChange(day);
  }

  return (
    <View ref={ref} className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <AppText variant="label" className="max-w-full">
          {restaurantName}
        </AppText>
        <ChipGroup label={t('date.group')} className="max-w-full">
          {Object.entries(nearDays).map(([name, day]) => (
            <ChoiceChip
              key={name}
              label={t(`date.${name}`)}
              selected={!isOtherDay && field.value === day}
              onPress={() => chooseNearDay(day)}
            />
          ))}
          <ChoiceChip
            icon="calendar"
            aria-label={t('date.other')}
            selected={isOtherDay}
            onPress={() => setAskedToType(true)}
          />
        </ChipGroup>
      </View>

      {isOtherDay ? (
        <DatePicker date={date ?? today} range={deviceVisitWindow(today)} onPick={field.onChange}>
          {(button) => (
            <PillField
              {...masked}
              label={t('date.field')}
              placeholder={t('date.placeholder')}
              inputMode="numeric"
              selectTextOnFocus
              hint={date ? formatDay(date) : undefined}
              error={error}
              accessory={button}
            />
          )}
        </DatePicker>
      ) : (
        <FieldMessage error={error} />
      )}
      {date && !error && isExpired(date, utcDate(new Date())) && (
        <Notice text={t('date.expired', { days: LIVE_DAYS })} />
      )}
    </View>
  );
}
