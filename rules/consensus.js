import { divideRounded, fromHundredths } from './hundredths.js';

/** In hundredths: half a point, or one currency unit. */
export const TOLERANCE = { percent: 50, flat: 100 };
export const SMALLEST_GROUP = 2;
export const NEWCOMERS_TO_CHANGE = 4;
const NEWCOMERS_PER_OLD_SIGHTING = 4;

/**
 * The group of votes that verifies a fee, or null. `votes` come lowest amount first.
 * `changed` says that the group displaced a larger one.
 */
export function findWinner(votes, mode) {
  const [largest] = rankedGroups(votes, mode);
  if (!largest) return null;

  // Each displaced leader stays set aside, or two groups could displace each other for ever.
  let leader = largest;
  let rest = votes;
  for (;;) {
    rest = votesOutside(leader, rest);
    const sightings = newestFirst(leader.votes.map((vote) => vote.visitDate));
    const successor = rankedGroups(rest, mode).find((group) => displaces(group, sightings));
    if (!successor) return { ...leader, changed: leader !== largest };
    leader = successor;
  }
}

/** Every set of votes within the tolerance of its lowest one, the strongest first. */
export function rankedGroups(votes, mode) {
  const groups = [];
  let end = 0;
  votes.forEach(({ hundredths }, start) => {
    if (votes[start - 1]?.hundredths === hundredths) return;
    while (votes[end]?.hundredths <= hundredths + TOLERANCE[mode]) end += 1;
    if (end - start >= SMALLEST_GROUP) groups.push(groupOf(votes.slice(start, end)));
  });
  // The sort is stable, so a full tie goes to the lower amounts, which have the lower median.
  return groups.sort(
    (a, b) => b.votes.length - a.votes.length || newerFirst(a.newestVisit, b.newestVisit),
  );
}

export function votesOutside(group, votes) {
  const members = new Set(group.votes);
  return votes.filter((vote) => !members.has(vote));
}

export const newerFirst = (a, b) => Number(a < b) - Number(a > b);

const newestFirst = (dates) => dates.sort(newerFirst);

function groupOf(votes) {
  const middle = (votes.length - 1) / 2;
  const middleTwo = votes[Math.floor(middle)].hundredths + votes[Math.ceil(middle)].hundredths;
  return {
    votes,
    value: fromHundredths(divideRounded(middleTwo, 2)),
    newestVisit: votes.reduce((date, vote) => (vote.visitDate > date ? vote.visitDate : date), ''),
  };
}

/** Since some date, did enough newcomers see this amount, and hardly anyone the leader's? */
function displaces(group, leaderSightings) {
  const arrivals = newestFirst(group.votes.map((vote) => vote.arrival).filter(Boolean));
  let sightingsSince = 0;
  return arrivals.some((date, index) => {
    while (leaderSightings[sightingsSince] >= date) sightingsSince += 1;
    const newcomers = index + 1;
    return (
      newcomers >= NEWCOMERS_TO_CHANGE && newcomers > NEWCOMERS_PER_OLD_SIGHTING * sightingsSince
    );
  });
}
