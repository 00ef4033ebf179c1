import { View } from 'react-native';
import AppText from '../kit/AppText';

const AMOUNT_STYLES = {
  verified: { variant: 'figure' },
  unverified: { variant: 'figure', tone: 'muted' },
  unknown: { variant: 'small', tone: 'muted' },
};

/** A fee's name and amount. `standing` is verified, unverified or unknown. */
export default function FeeHeading({ name, amount, standing }) {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <AppText variant="label" level={3} className="shrink">
        {name}
      </AppText>
      <AppText {...AMOUNT_STYLES[standing]}>{amount}</AppText>
    </View>
  );
}
