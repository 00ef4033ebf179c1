import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from './AppText';
import ShieldMark from './ShieldMark';

const SIZES = { small: 40, medium: 54, large: 76 };

export const shieldLabel = (t, { score, shield }) =>
  score === null
    ? t('common:shield.none')
    : t('common:shieldLabel', { score, band: t(`common:shield.${shield}`) });

/** The score on its shield, above the band's name so that colour never carries it alone. */
export default function ShieldBadge({ score, shield, size = 'medium' }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={shieldLabel(t, { score, shield })}
      className="items-center"
    >
      <ShieldMark score={score} shield={shield} size={SIZES[size]} />
      {score !== null && (
        <AppText strong variant="caption" maxFontSizeMultiplier={1.5}>
          {t(`shield.${shield}`)}
        </AppText>
      )}
    </View>
  );
}
