import { localDate } from '@fee-guide/rules';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useAppearance, usePalette } from '../../providers/AppearanceProvider';
import GlyphButton from '../kit/GlyphButton';

// Without a zone, JavaScript reads a date and time as the device's own.
const at = (date, time) => new Date(`${date}T${time}`);

// The inline calendar has a width of its own, whatever room it is given.
const CENTRED = { alignSelf: 'center' };

/**
 * The platform's calendar: a dialog on Android, and below the field on iOS. `children` draws the
 * field around the button that opens it.
 */
export default function DatePicker({ date, range, onPick, children }) {
  const { t } = useTranslation('report');
  const { scheme } = useAppearance();
  const { brand } = usePalette();
  const [inline, setInline] = useState(false);

  const calendar = {
    mode: 'date',
    value: at(date, '12:00:00'),
    minimumDate: at(range.earliest, '00:00:00'),
    maximumDate: at(range.latest, '23:59:59'),
    onChange: ({ type }, picked) => type === 'set' && onPick(localDate(picked)),
  };

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(calendar);
    else setInline(!inline);
  }

  return (
    <>
      {children(<GlyphButton icon="calendar" tone="brand" label={t('date.pick')} onPress={open} />)}
      {inline && (
        <DateTimePicker
          {...calendar}
          display="inline"
          themeVariant={scheme}
          accentColor={brand}
          style={CENTRED}
        />
      )}
    </>
  );
}
