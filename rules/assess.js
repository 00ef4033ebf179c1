import { findWinner } from './consensus.js';
import { addDays } from './dates.js';
import {
  consensusFee,
  RECENT_DAYS,
  recentDissent,
  unverifiedAmounts,
  votesByDay,
} from './evidence.js';
import { feeOf, isVerifiedNone, mergeFees } from './fees.js';
import { FEE_TYPES } from './feeTypes.js';
import { scoreFees } from './score.js';
import { LIVE_DAYS, liveReports, SETTLED_ACCOUNT_DAYS, votesFor } from './votes.js';

/**
 * All that follows from one restaurant's reports and owner values on the UTC date `today`.
 *
 * `reports` are all of them, whatever their status or age: a report's own fields, with `id`,
 * `userId`, `status`, `filedOn` and `accountCreatedOn`.
 */
export function assessRestaurant({ reports, ownerFees = [], ownerId = null, today }) {
  const live = liveReports({ reports, ownerId, today });
  const polls = FEE_TYPES.map(({ type, mode, field }) => {
    const votes = votesFor(live, field);
    const poll = { type, mode, votes, winner: findWinner(votes, mode) };
    return { ...poll, dissent: recentDissent(poll, today) };
  }).filter((poll) => poll.votes.length > 0);

  const dinerFees = polls.flatMap(consensusFee);
  const fees = mergeFees(ownerFees, dinerFees);
  const changedFeeVotes = polls.flatMap(({ winner }) => (winner?.changed ? winner.votes : []));
  return {
    ...scoreFees(fees),
    fees,
    unverified: polls.filter((poll) => !feeOf(fees, poll.type)).flatMap(unverifiedAmounts),
    evidence: {
      asOf: today,
      dinerFees,
      recent: polls.flatMap(({ type, mode, dissent }) =>
        dissent ? { type, mode, value: dissent.value, reportCount: dissent.votes.length } : [],
      ),
      votes: Object.fromEntries(polls.map((poll) => [poll.type, votesByDay(poll)])),
    },
    noServiceCharge: isVerifiedNone(fees, 'service_charge'),
    noCardSurcharge: isVerifiedNone(fees, 'card_surcharge'),
    staleOn: firstCalendarChange(polls),
    changedFeeReportIds: [...new Set(changedFeeVotes.map((vote) => vote.report.id))].sort(),
  };
}

/** The first date on which a vote expires, an account comes of age or dissent stops being recent. */
function firstCalendarChange(polls) {
  const votes = polls.flatMap((poll) => poll.votes);
  const dissenting = polls.flatMap((poll) => poll.dissent?.votes ?? []);
  const newAccounts = votes.filter((vote) => vote.arrival === null);
  const after = (days, dates) => (dates.length > 0 ? addDays(earliest(dates), days) : []);
  const changes = [
    after(LIVE_DAYS + 1, votes.map(visitOf)),
    after(RECENT_DAYS + 1, dissenting.map(visitOf)),
    after(SETTLED_ACCOUNT_DAYS, newAccounts.map(accountDateOf)),
  ].flat();
  return changes.length > 0 ? earliest(changes) : null;
}

const visitOf = (vote) => vote.visitDate;
const accountDateOf = (vote) => vote.report.accountCreatedOn;
const earliest = (dates) => dates.reduce((first, date) => (date < first ? date : first));
