import { LIMITS } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import { useIsCramped } from '../../utils/useIsCramped';
import GlyphButton from '../kit/GlyphButton';
import PillField from '../kit/PillField';

export default function QueryField({ text, disabled, onChangeText }) {
  const { t } = useTranslation('search');
  const cramped = useIsCramped();
  const clearButton = (
    <GlyphButton icon="x" tone="muted" label={t('query.clear')} onPress={() => onChangeText('')} />
  );

  return (
    <PillField
      hideLabel
      label={t('query.label')}
      placeholder={t(cramped ? 'query.short' : 'query.label')}
      icon="search"
      value={text}
      disabled={disabled}
      maxLength={LIMITS.name}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={text !== '' && !disabled && clearButton}
      onChangeText={onChangeText}
    />
  );
}
