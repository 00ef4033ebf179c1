import { tipRange } from '@fee-guide/rules';
import { Fragment } from 'react';
import { View } from 'react-native';
import { feeAmount, feeName, feeProvenance, tipRangeAmount } from '../fees/feeWords';
import AppText from '../kit/AppText';
import Divider from '../kit/Divider';
import FeeEvidence from './FeeEvidence';
import { factsOf, isKnown, votesSummary } from './feeFacts';
import FeeHeading from './FeeHeading';
import FeeRow from './FeeRow';

/** Most diners give both presets, and then one account of the evidence serves for the two. */
function shareEvidence(presets) {
  const isDisputed = ({ fee, recent }) => fee.dinersReport !== null || Boolean(recent);
  const [low, high] = presets.map(({ fee, days }) => JSON.stringify([feeProvenance(fee), days]));
  return low === high && !presets.some(isDisputed);
}

function RangeEvidence({ presets }) {
  if (shareEvidence(presets)) {
    return <FeeEvidence facts={presets[0]} summarise={() => presets.map(votesSummary).join(' ')} />;
  }
  return presets.map((facts) => (
    <Fragment key={facts.type}>
      <AppText strong variant="small" className="pt-1">
        {feeName(facts.type)} {feeAmount(facts.fee)}
      </AppText>
      <FeeEvidence facts={facts} />
    </Fragment>
  ));
}

/** The two presets: as one range where they make one, and otherwise each by itself. */
export default function TipPromptRows({ restaurant }) {
  const low = factsOf(restaurant, 'tip_prompt_low');
  const high = factsOf(restaurant, 'tip_prompt_high');
  const range = tipRange(restaurant.fees);
  const name = feeName('tip_prompt');

  if (range) {
    return (
      <View role="group" aria-label={name} className="gap-1">
        <FeeHeading name={name} amount={tipRangeAmount(range)} standing="verified" />
        <RangeEvidence presets={[low, high]} />
      </View>
    );
  }
  if (!isKnown(low) && !isKnown(high)) return <FeeRow facts={low} name={name} />;
  return (
    <>
      <FeeRow facts={low} />
      <Divider />
      <FeeRow facts={high} />
    </>
  );
}
