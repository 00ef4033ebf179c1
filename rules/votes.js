import { addDays, daysBetween } from './dates.js';
import { toHundredths } from './hundredths.js';

export const LIVE_DAYS = 180;
export const SETTLED_ACCOUNT_DAYS = 7;

export const isExpired = (visitDate, today) => daysBetween(visitDate, today) > LIVE_DAYS;

/** Whether a report counts today, or the reason why not. */
export function reportStanding({ status, visitDate }, { ownListing, today }) {
  if (status !== 'active') return status;
  if (ownListing) return 'own_listing';
  return isExpired(visitDate, today) ? 'expired' : 'counting';
}

const earlier = (a, b) => (a < b ? a : b);

/**
 * The reports that can vote today, each with its diner's arrival date (null while the account is
 * new). `reports` are all of one restaurant's, whatever their status or age.
 */
export function liveReports({ reports, ownerId = null, today }) {
  const arrivals = new Map();
  for (const { userId, visitDate, filedOn } of reports) {
    const seen = earlier(visitDate, filedOn);
    arrivals.set(userId, earlier(seen, arrivals.get(userId) ?? seen));
  }

  const oldestVisit = addDays(today, -LIVE_DAYS);
  const newestSettledAccount = addDays(today, -SETTLED_ACCOUNT_DAYS);
  return reports
    .filter((r) => r.status === 'active' && r.visitDate >= oldestVisit && r.userId !== ownerId)
    .map((report) => ({
      report,
      arrival: report.accountCreatedOn <= newestSettledAccount ? arrivals.get(report.userId) : null,
    }));
}

/** One vote per diner, from their latest visit that gives the field; lowest amount first. */
export function votesFor(live, field) {
  const latest = new Map();
  for (const { report, arrival } of live) {
    const { userId, visitDate, [field]: amount = null } = report;
    if (amount === null || latest.get(userId)?.visitDate > visitDate) continue;
    latest.set(userId, { hundredths: toHundredths(amount), visitDate, arrival, report });
  }
  return [...latest.values()].sort((a, b) => a.hundredths - b.hundredths);
}
