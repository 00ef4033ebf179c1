import { feeOf, LIVE_DAYS } from '@fee-guide/rules';
import i18n from '../../locales';
import { formatDay } from '../../utils/format';
import { feeAmount, feeName } from '../fees/feeWords';

const t = i18n.getFixedT(null, 'restaurant', 'votes');

/** All that is known of one fee type. A copy saved from a search row has no `evidence`. */
export function factsOf({ fees, unverified, evidence, currency }, type) {
  const isOfType = (entry) => entry.type === type;
  return {
    type,
    currency,
    fee: feeOf(fees, type),
    unverified: unverified.filter(isOfType),
    dinerFee: evidence?.dinerFees.find(isOfType),
    recent: evidence?.recent.find(isOfType),
    days: evidence?.votes[type] ?? [],
  };
}

export const isKnown = ({ fee, unverified }) => Boolean(fee) || unverified.length > 0;

/** A lone unverified report needs no plot: its date says it all. */
export const hasPlot = ({ days, unverified }) => days.length > 0 && unverified.length !== 1;

/** What a fee's plot shows, in words. */
export function votesSummary({ type, currency, fee, dinerFee, days }) {
  const total = (lane) => days.reduce((sum, day) => sum + day[lane], 0);
  const counted = total('counted');
  const uncounted = total('uncounted');

  const extent = t(days.length === 1 ? 'onOneDay' : 'overDays', {
    fee: feeName(type),
    count: counted + uncounted,
    days: LIVE_DAYS,
    first: formatDay(days[0].date),
    last: formatDay(days.at(-1).date),
  });
  const agreement = dinerFee
    ? t(uncounted === 0 ? 'all' : 'some', {
        counted,
        count: uncounted,
        amount: feeAmount(dinerFee, currency),
      })
    : t('noneAgree');

  return [extent, agreement, ...(fee?.source === 'owner' ? [t('ownerFirst')] : [])].join(' ');
}
