import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { feeAmount, feeName } from '../fees/feeWords';
import FeeEvidence from './FeeEvidence';
import FeeHeading from './FeeHeading';

export default function FeeRow({ facts, name = feeName(facts.type) }) {
  const { t } = useTranslation('fees');
  const shown = facts.fee ?? facts.unverified[0];
  const standing = facts.fee ? 'verified' : shown ? 'unverified' : 'unknown';

  return (
    <View role="group" aria-label={name} className="gap-1">
      <FeeHeading
        name={name}
        amount={shown ? feeAmount(shown, facts.currency) : t('notReported')}
        standing={standing}
      />
      <FeeEvidence facts={facts} />
    </View>
  );
}
