import { runPrepared } from '../prepared.js';
import { circleValues, IN_CIRCLE } from './area.js';

const EARLIEST = 'select min("staleOn") as earliest from restaurants where "staleOn" is not null';
const STALE = 'select id from restaurants where "staleOn" <= @today';

const idsOf = (rows) => rows.map((row) => row.id);

/** The restaurants of a search's circle whose stored assessment the calendar may have outdated. */
export async function findStaleInArea(db, search, today) {
  // Usually nothing anywhere is outdated, and asking that costs half as much.
  const [{ earliest }] = await runPrepared(db, EARLIEST);
  if (earliest === null || earliest > today) return [];

  const values = { today, ...circleValues(search, search.radiusKm) };
  return idsOf(await runPrepared(db, `${STALE} and ${IN_CIRCLE} order by "staleOn"`, values));
}

export const findLongestStale = async (db, today, count) =>
  idsOf(await runPrepared(db, `${STALE} order by "staleOn" limit @count`, { today, count }));
