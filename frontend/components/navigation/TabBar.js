import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useQueueContents, useReportQueue } from '../../providers/ReportQueueProvider';
import AppText from '../kit/AppText';
import Glyph from '../kit/Glyph';
import Tappable from '../kit/Tappable';

export const TAB_ICONS = {
  index: 'search',
  compare: 'columns',
  activity: 'history',
  account: 'person',
};

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const hasRefusedReport = useQueueContents(useReportQueue()).entries.some(
    (entry) => entry.state === 'refused',
  );

  function open(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View role="navigation" className="bg-bar" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-page flex-row self-center">
        {state.routes.map((route, index) => {
          const selected = index === state.index;
          const tone = selected ? 'on-bar-active' : 'on-bar';
          const label = t(`tabs.${route.name}`);
          const marked = route.name === 'activity' && hasRefusedReport;
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-label={marked ? t('tabs.needsAttention', { label }) : label}
              aria-selected={selected}
              onPress={() => open(route)}
              className={`flex-1 items-center gap-1 border-t-[3px] pb-2.5 pt-2.5 ${selected ? 'border-on-bar' : 'border-transparent'}`}
            >
              <View>
                <Glyph name={TAB_ICONS[route.name]} size={22} tone={tone} />
                {marked && (
                  <View className="absolute -right-2 -top-1 h-3.5 w-3.5 rounded-full border-2 border-bar bg-on-bar-active" />
                )}
              </View>
              <AppText
                variant="caption"
                strong={selected}
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {label}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
