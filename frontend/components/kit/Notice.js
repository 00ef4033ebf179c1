import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import AppText from './AppText';
import Glyph from './Glyph';

const TONES = {
  info: { box: 'border-band bg-band', color: 'ink', icon: 'info' },
  plain: { box: 'border-page bg-page', color: 'ink', icon: 'info' },
  error: { box: 'border-error bg-panel', color: 'error', icon: 'alert' },
};

/** A short message in a box, with any actions as children. The `plain` tone is for use on a panel. */
export default function Notice({ text, title, icon, tone = 'info', className = '', children }) {
  const { box, color, icon: defaultIcon } = TONES[tone];
  const isError = tone === 'error';

  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(title ?? text);
  }, [isError, title, text]);

  return (
    <View
      role={isError ? 'alert' : undefined}
      className={`gap-2 rounded-[12px] border px-3 py-2 ${box} ${className}`}
    >
      <View className="flex-row gap-2">
        <View className="pt-0.5">
          <Glyph name={icon ?? defaultIcon} size={15} tone={color} />
        </View>
        <View className="flex-1">
          {title && (
            <AppText strong variant="small" tone={color}>
              {title}
            </AppText>
          )}
          {text && (
            <AppText variant="small" tone={color}>
              {text}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}
