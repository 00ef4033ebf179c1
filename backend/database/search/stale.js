import { utcDate } from '@fee-guide/rules';
import { runPrepared } from '../prepared.js';
import { circleValues, coverOfBoxes, IN_CIRCLE } from './area.js';
import { boxesAround } from './grid.js';

const STALE = 'select id from restaurants where "staleOn" <= @today';
const EARLIEST = 'select min("staleOn") as earliest from restaurants where "staleOn" is not null';

/** Longer than a write that read yesterday's date can be under way, in any process. */
const MIDNIGHT_MARGIN_MS = 15 * 60_000;

const upToDateOn = new WeakMap();

const idsOf = (rows) => rows.map((row) => row.id);

/** A write stores a score that holds for the rest of its day, so a yes is asked for once a day. */
async function isAllUpToDate(db, instant) {
  const today = utcDate(instant);
  if (upToDateOn.get(db) === today) return true;

  const [{ earliest }] = await runPrepared(db, EARLIEST, {});
  if (earliest !== null && earliest <= today) return false;
  if (utcDate(instant - MIDNIGHT_MARGIN_MS) === today) upToDateOn.set(db, today);
  return true;
}

/** The restaurants of a search's circle whose stored assessment the calendar may have outdated. */
export async function findStaleInArea(db, search, instant) {
  if (await isAllUpToDate(db, instant)) return [];

  const today = utcDate(instant);
  const { conditions, values } = coverOfBoxes(boxesAround(search, search.radiusKm));
  const inArea = conditions.map((stretch) => `${STALE} and ${stretch} and ${IN_CIRCLE}`);
  const circle = circleValues(search, search.radiusKm);
  return idsOf(await runPrepared(db, inArea.join(' union all '), { today, ...values, ...circle }));
}

export const findLongestStale = async (db, today, count) =>
  idsOf(await runPrepared(db, `${STALE} order by "staleOn" limit @count`, { today, count }));
