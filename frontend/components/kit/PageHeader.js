import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from './AppText';
import GlyphButton from './GlyphButton';

const LEAVE_ICONS = { back: 'chevron-left', close: 'x' };

export default function PageHeader({ title, leave, onLeave }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 flex-row items-center px-4 py-1.5">
      {leave && (
        <GlyphButton
          icon={LEAVE_ICONS[leave]}
          label={t(leave)}
          size={24}
          className="-ml-3"
          onPress={onLeave}
        />
      )}
      <AppText
        variant="title"
        level={1}
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        className="flex-1"
      >
        {title}
      </AppText>
    </View>
  );
}
