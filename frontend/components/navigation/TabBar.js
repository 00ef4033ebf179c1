import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useCompareSet } from '../../providers/CompareSetProvider';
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

// iOS has no trait for a tab, so VoiceOver would not name one as a control.
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** By tab, the mark on its icon: its `sign`, and its `meaning` for a screen reader. */
function useMarks() {
  const { t } = useTranslation();
  const count = useCompareSet().ids.length;
  const { entries } = useQueueContents(useReportQueue());
  return {
    compare: count > 0 && { sign: count, meaning: t('tabs.compared', { count }) },
    activity: entries.some(({ state }) => state === 'refused') && {
      sign: '!',
      meaning: t('tabs.needsAttention'),
    },
  };
}

function Tab({ name, selected, mark, onPress }) {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const tone = selected ? 'on-bar-active' : 'on-bar';

  return (
    <Tappable
      role={TAB_ROLE}
      aria-label={mark ? `${label}, ${mark.meaning}` : label}
      aria-selected={selected}
      onPress={onPress}
      className={`flex-1 items-center gap-1 border-t-[3px] py-2.5 ${selected ? 'border-on-bar' : 'border-transparent'}`}
    >
      <View>
        <Glyph name={TAB_ICONS[name]} size={22} tone={tone} />
        {mark && (
          <View className="absolute -right-3 -top-2 h-5 w-5 items-center justify-center rounded-full border-2 border-bar bg-on-bar-active">
            <AppText strong variant="caption" tone="bar" maxFontSizeMultiplier={1}>
              {mark.sign}
            </AppText>
          </View>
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
}

export default function TabBar({ state, navigation, insets }) {
  const marks = useMarks();

  function open(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View role="navigation" className="bg-bar" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-page flex-row self-center">
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name}
            selected={index === state.index}
            mark={marks[route.name]}
            onPress={() => open(route)}
          />
        ))}
      </View>
    </View>
  );
}
