import { findWinner, TOLERANCE } from './consensus.js';
import { contradicts, feeOf } from './fees.js';
import { FEE_TYPES } from './feeTypes.js';
import { gapBetween } from './hundredths.js';
import { liveReports, reportStanding, votesFor } from './votes.js';

/** All that a report can do to a fee, in the order that a diner is told. */
export const REPORT_EFFECTS = [
  'verified',
  'confirmed',
  'needs_one_more',
  'differs',
  'superseded',
  'expired',
  'own_listing',
  'inactive',
];

/**
 * What one report does to each fee that it gives, found by counting with and without it.
 * Takes the same input as `assessRestaurant`.
 */
export function reportEffects({ reports, ownerFees = [], ownerId = null, today }, reportId) {
  const report = reports.find(({ id }) => id === reportId);
  const standing = reportStanding(report, { ownListing: report.userId === ownerId, today });
  const live = liveReports({ reports, ownerId, today });
  const others = live.filter((entry) => entry.report !== report);

  function effectOn({ type, mode, field }) {
    if (report.status !== 'active') return 'inactive';
    if (standing !== 'counting') return standing;

    const votes = votesFor(live, field);
    const vote = votes.find((candidate) => candidate.report === report);
    if (!vote) return 'superseded';

    const published = feeOf(ownerFees, type);
    if (published) return contradicts(published.value, report[field]) ? 'differs' : 'confirmed';

    const winner = findWinner(votes, mode);
    if (!winner) return 'needs_one_more';
    if (!winner.votes.includes(vote)) return 'differs';

    const before = findWinner(votesFor(others, field), mode);
    const stoodBefore = before && gapBetween(before.value, winner.value) <= TOLERANCE[mode];
    return stoodBefore ? 'confirmed' : 'verified';
  }

  return FEE_TYPES.filter(({ field }) => (report[field] ?? null) !== null).map((feeType) => ({
    type: feeType.type,
    effect: effectOn(feeType),
  }));
}
