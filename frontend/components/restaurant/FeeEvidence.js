import { SCORING } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../utils/format';
import DinersReport from '../fees/DinersReport';
import { feeAmount, feeDetails, feeProvenance, recentDinersText } from '../fees/feeWords';
import TagList from '../fees/TagList';
import AppText from '../kit/AppText';
import Notice from '../kit/Notice';
import { hasPlot, votesSummary } from './feeFacts';
import VotesPlot from './VotesPlot';

function Verified({ fee, currency }) {
  return (
    <>
      <AppText variant="small" tone="muted">
        {feeProvenance(fee)}
      </AppText>
      <TagList tags={feeDetails(fee, currency)} />
      <DinersReport fee={fee} currency={currency} />
    </>
  );
}

function Unverified({ amounts: [newest, ...older], currency }) {
  const { t } = useTranslation('restaurant');
  const tags = [
    ...(SCORING.scoredTypes.includes(newest.type) ? [t('fees.outsideScore')] : []),
    ...feeDetails(newest, currency),
    ...older.map((amount) =>
      t('fees.alsoUnverified', {
        amount: feeAmount(amount, currency),
        day: formatDay(amount.visitDate),
      }),
    ),
  ];
  return (
    <>
      <AppText variant="small" tone="muted">
        {t('fees.needsOneMore', { day: formatDay(newest.visitDate) })}
      </AppText>
      <TagList tags={tags} />
    </>
  );
}

/** Who says that a fee is what it is, and who says otherwise. */
export default function FeeEvidence({ facts, summarise = votesSummary }) {
  const { fee, unverified, recent, days, currency } = facts;
  return (
    <>
      {fee && <Verified fee={fee} currency={currency} />}
      {unverified.length > 0 && <Unverified amounts={unverified} currency={currency} />}
      {recent && <Notice tone="plain" icon="clock" title={recentDinersText(recent, currency)} />}
      {hasPlot(facts) && <VotesPlot days={days} summary={summarise(facts)} />}
    </>
  );
}
