// Percentages outside these ranges are valid, but more often a slip of the thumb than real.
const USUAL_PERCENT = {
  serviceChargePct: { from: 0.5, to: 25 },
  cardSurchargePct: { from: 0.5, to: 6 },
  tipLowPct: { from: 5, to: 30 },
  tipHighPct: { from: 5, to: 40 },
  largePartyPct: { from: 5, to: 30 },
};

/** The fields of a report that are worth one question before it is sent. */
export const likelySlips = (report) =>
  Object.entries(USUAL_PERCENT)
    .filter(
      ([field, { from, to }]) => report[field] > to || (report[field] > 0 && report[field] < from),
    )
    .map(([field]) => field);
