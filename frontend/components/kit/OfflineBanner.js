import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConnection } from '../../providers/ConnectionProvider';
import { formatMoment } from '../../utils/format';
import AppText from './AppText';
import Glyph from './Glyph';

const unbroken = (text) => text.replaceAll(' ', '\u00a0');

/** Shows only while offline. `updatedAt` is when the data on the screen was fetched. */
export default function OfflineBanner({ updatedAt, className = '' }) {
  const { t } = useTranslation();
  if (useConnection().online) return null;

  return (
    <View
      role="status"
      aria-live="polite"
      className={`flex-row items-center gap-2 rounded-[12px] bg-bar px-3 py-2 ${className}`}
    >
      <Glyph name="cloud-offline" size={16} tone="on-bar-active" />
      <AppText
        strong
        variant="small"
        tone="on-bar-active"
        maxFontSizeMultiplier={1.5}
        className="flex-1"
      >
        {updatedAt
          ? t('offline.bannerUpdated', { when: unbroken(formatMoment(updatedAt)) })
          : t('offline.banner')}
      </AppText>
    </View>
  );
}
