import { runPrepared } from '../prepared.js';
import { circleValues, coverOfBoxes, IN_CIRCLE } from './area.js';
import { boxesAround } from './grid.js';

const EARLIEST = 'select min("staleOn") as earliest from restaurants where "staleOn" is not null';
const STALE = 'select id from restaurants where "staleOn" <= @today';

const idsOf = (rows) => rows.map((row) => row.id);

/** The restaurants of a search's circle whose stored assessment the calendar may have outdated. */
export async function findStaleInArea(db, search, today) {
  // Usually nothing anywhere is outdated, which is quicker to ask.
  const [{ earliest }] = await runPrepared(db, EARLIEST);
  if (earliest === null || earliest > today) return [];

  const { conditions, values } = coverOfBoxes(boxesAround(search, search.radiusKm));
  const inArea = conditions.map((stretch) => `${STALE} and ${stretch} and ${IN_CIRCLE}`);
  const circle = circleValues(search, search.radiusKm);
  return idsOf(await runPrepared(db, inArea.join(' union all '), { today, ...values, ...circle }));
}

export const findLongestStale = async (db, today, count) =>
  idsOf(await runPrepared(db, `${STALE} order by "staleOn" limit @count`, { today, count }));
