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
  const source = ({ fee, unverified }) => (fee ? feeProvenance(fee) : unverified[0].visitDate);
  const isDisputed = ({ fee, recent }) => Boolean(recent) || Number.isFinite(fee?.dinersReport);
  const [low, high] = presets.map((facts) => JSON.stringify([source(facts), facts.days]));
  return low === high && !presets.some(isDisputed);
}

/** The range of a first report, which nobody has confirmed yet. */
function unverifiedRange(presets) {
  if (!presets.every(({ unverified }) => unverified.length === 1)) return null;
  return shareEvidence(presets) ? tipRange(presets.map(({ unverified }) => unverified[0])) : null;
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
  const range = tipRange(restaurant.fees) ?? unverifiedRange([low, high]);
  const name = feeName('tip_prompt');

  if (range) {
    return (
      <View role="group" aria-label={name} className="gap-1">
        <FeeHeading
          name={name}
          amount={tipRangeAmount(range)}
          standing={low.fee ? 'verified' : 'unverified'}
        />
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
