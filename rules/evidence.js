import { agreedDetails } from './agreedDetails.js';
import { newerFirst, rankedGroups, TOLERANCE, votesOutside } from './consensus.js';
import { addDays } from './dates.js';
import { BLANK_FEE } from './fees.js';
import { fromHundredths, toHundredths } from './hundredths.js';

// Each function here describes one poll: a fee type with its `votes` and their `winner`.

export const RECENT_DAYS = 30;
const UNVERIFIED_SHOWN = 3;

export function consensusFee({ type, mode, winner }) {
  if (!winner) return [];
  const reports = winner.votes.map((vote) => vote.report);
  return {
    ...BLANK_FEE,
    ...(winner.value > 0 && agreedDetails(type, reports)),
    type,
    mode,
    value: winner.value,
    source: 'diner_consensus',
    reportCount: reports.length,
    confirmedAt: `${winner.newestVisit}T00:00:00.000Z`,
  };
}

/** Without a winner no two votes agree, so each stands alone. Its label waits for agreement. */
export function unverifiedAmounts({ type, mode, votes }) {
  return [...votes]
    .sort((a, b) => newerFirst(a.visitDate, b.visitDate))
    .slice(0, UNVERIFIED_SHOWN)
    .map(({ hundredths, visitDate, report }) => ({
      type,
      mode,
      value: fromHundredths(hundredths),
      reportCount: 1,
      visitDate,
      label: null,
      partyMin: type === 'large_party_gratuity' ? (report.largePartyMin ?? null) : null,
    }));
}

/** The strongest group of recent votes that agree with each other but not with the winner. */
export function recentDissent({ mode, votes, winner }, today) {
  if (!winner) return null;
  const since = addDays(today, -RECENT_DAYS);
  const dissenting = votesOutside(winner, votes).filter(
    ({ hundredths, visitDate }) =>
      visitDate >= since && Math.abs(hundredths - toHundredths(winner.value)) > TOLERANCE[mode],
  );
  return rankedGroups(dissenting, mode)[0] ?? null;
}

/** Votes by visit date, oldest first, so that a plot is small however many diners report. */
export function votesByDay({ votes, winner }) {
  const counted = new Set(winner?.votes);
  const days = new Map();
  for (const vote of votes) {
    const day = days.get(vote.visitDate) ?? { date: vote.visitDate, counted: 0, uncounted: 0 };
    day[counted.has(vote) ? 'counted' : 'uncounted'] += 1;
    days.set(day.date, day);
  }
  return [...days.values()].sort((a, b) => newerFirst(b.date, a.date));
}
