import { setImmediate as nextTurn } from 'node:timers/promises';
import { assessRestaurant, utcDate } from '@fee-guide/rules';
import { inTransaction } from '../database/connection.js';
import { insertFlag, reportIdsExemptFrom } from '../database/flags.js';
import { lockRestaurant, lockRestaurants } from '../database/locks.js';
import { ownerFeesOf } from '../database/ownerFees.js';
import { reportsToAssess } from '../database/reports.js';
import { assessmentColumns, isStale, updateRestaurant } from '../database/restaurants.js';
import { slicesOf } from '../database/slices.js';

const REFRESHES_PER_TRANSACTION = 50;

/** Everything that the rules need to assess a restaurant. */
export async function readFacts(trx, restaurant, instant) {
  return {
    reports: await reportsToAssess(trx, restaurant.id),
    ownerFees: await ownerFeesOf(trx, restaurant.id),
    ownerId: restaurant.claimedBy,
    today: utcDate(instant),
  };
}

/**
 * The one recompute, for every trigger. It locks the restaurant, stores its fees and score,
 * and gives the new `row` with the `facts` behind it.
 */
export async function recomputeRestaurant(trx, id, instant) {
  const facts = await readFacts(trx, await lockRestaurant(trx, id), instant);
  const assessment = assessRestaurant(facts);
  await flagChangedFee(trx, id, assessment.changedFeeReportIds, instant);
  const row = await updateRestaurant(trx, id, assessmentColumns(assessment, instant));
  return { row, facts };
}

/** Recomputes those of `ids` that the calendar has outdated, unless another process just did. */
export async function refreshStale(db, ids, instant) {
  for (const slice of slicesOf(ids, REFRESHES_PER_TRANSACTION)) {
    await inTransaction(db, async (trx) => {
      for (const row of await lockRestaurants(trx, slice)) {
        if (isStale(row, instant)) await recomputeRestaurant(trx, row.id, instant);
      }
    });
    // SQLite never waits on the event loop, so a long refresh would hold up every other request.
    await nextTurn();
  }
}

async function flagChangedFee(trx, restaurantId, reportIds, instant) {
  if (reportIds.length === 0) return;
  const reason = 'changed_fee';
  const exempt = await reportIdsExemptFrom(trx, restaurantId, reason);
  for (const reportId of reportIds) {
    if (!exempt.has(reportId)) await insertFlag(trx, { reportId, reason }, instant);
  }
}
