import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Glyph from '../kit/Glyph';

const INVISIBLE_COVER = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's own calendar, from a date input that lies unseen over the button's icon. */
export default function DatePicker({ date, range, onPick, children }) {
  const { t } = useTranslation('report');

  return children(
    <View className="h-11 w-11 items-center justify-center rounded-full focus-within:bg-band">
      <Glyph name="calendar" size={20} tone="brand" />
      <input
        type="date"
        aria-label={t('date.pick')}
        value={date}
        min={range.earliest}
        max={range.latest}
        style={INVISIBLE_COVER}
        onClick={({ target }) => target.showPicker?.()}
        onChange={({ target }) => target.value && onPick(target.value)}
      />
    </View>,
  );
}
