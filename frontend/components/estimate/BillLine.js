import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../kit/AppText';

/** A name and its amount, which a screen reader takes as one. Other props go to the row. */
export default function BillLine({ name, amount, variant = 'body', tone, ...props }) {
  const { t } = useTranslation('estimate');
  return (
    <View
      accessible
      role="group"
      aria-label={t('line', { name, amount })}
      className="flex-row flex-wrap items-baseline justify-between gap-x-3"
      {...props}
    >
      <AppText variant={variant} className="shrink">
        {name}
      </AppText>
      <AppText variant={variant} tone={tone} className="shrink grow text-right">
        {amount}
      </AppText>
    </View>
  );
}
