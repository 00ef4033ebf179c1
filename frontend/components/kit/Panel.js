import { useState } from 'react';
import { View } from 'react-native';
import { PANEL_SHADOW } from '../../theme/shadow';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';

const BAND = 'min-h-11 flex-row items-center gap-2.5 bg-band px-3.5 py-2';

/** A white panel, under a tinted band when it has a `title`. `flush` drops the body's padding. */
export default function Panel({ title, icon, foldable, startOpen = false, flush, children }) {
  const [open, setOpen] = useState(startOpen);

  const heading = (
    <>
      {icon && <Glyph name={icon} tone="brand" />}
      <AppText variant="label" tone="brand" level={foldable ? undefined : 2} className="flex-1">
        {title}
      </AppText>
    </>
  );

  return (
    <View className="overflow-hidden rounded-panel bg-panel" style={PANEL_SHADOW}>
      {title && !foldable && <View className={BAND}>{heading}</View>}
      {title && foldable && (
        <Tappable aria-expanded={open} onPress={() => setOpen(!open)} className={BAND}>
          {heading}
          <Glyph name={open ? 'chevron-up' : 'chevron-down'} tone="brand" />
        </Tappable>
      )}
      {(open || !foldable) && <View className={flush ? '' : 'gap-3 p-3.5'}>{children}</View>}
    </View>
  );
}
