import { SMALLEST_GROUP } from './consensus.js';
import { SERVICE_DETAILS } from './feeTypes.js';

/** What the winning reports of a fee type agree on beyond its amount. */
export function agreedDetails(type, reports) {
  const answers = (field) => reports.map((r) => r[field] ?? null).filter((a) => a !== null);
  switch (type) {
    case 'service_charge':
      return Object.fromEntries(SERVICE_DETAILS.map((field) => [field, agreed(answers(field))]));
    case 'other':
      return { label: agreedLabel(answers('otherLabel')) };
    case 'large_party_gratuity':
      return { partyMin: commonest(answers('largePartyMin')) };
    default:
      return {};
  }
}

/** `[answer, count]` pairs, the commonest first and the lower answer on a tie. */
function tally(answers) {
  const counts = new Map();
  for (const answer of answers) counts.set(answer, (counts.get(answer) ?? 0) + 1);
  return [...counts].sort(([a, countA], [b, countB]) => countB - countA || (a < b ? -1 : 1));
}

const commonest = (answers) => tally(answers)[0]?.[0] ?? null;

function agreed(answers) {
  const [[answer, count] = [null, 0], [, runnerUp] = [null, 0]] = tally(answers);
  return count >= SMALLEST_GROUP && count > runnerUp ? answer : null;
}

const labelKey = (label) => label.normalize('NFKC').toLowerCase().replace(/\s/g, '');

function agreedLabel(labels) {
  const key = agreed(labels.map(labelKey));
  return commonest(labels.filter((label) => labelKey(label) === key));
}
