import { distanceKm, openStatus } from '@fee-guide/rules';
import { findRestaurants, isStale, toSummary } from '../database/restaurants.js';
import { filtersByScore } from '../database/search/filters.js';
import { findNearby, sortKeyOf } from '../database/search/nearby.js';
import { findStaleInArea } from '../database/search/stale.js';
import { toPage } from './paging.js';
import { refreshStale } from './recompute.js';

const LARGEST_BATCH = 1000;

/** One page of the listed restaurants around `search.lat` and `search.lng`. */
export async function searchRestaurants({ db, now }, { cursor, limit, ...search }) {
  const instant = now();
  const rows = await findRows(db, search, { after: cursor, count: limit + 1 }, instant);
  const page = toPage(rows, limit, (row) => sortKeyOf(row, search.sort));
  const items = (await upToDate(db, page.items, instant)).map((row) => ({
    ...toSummary(row),
    distanceKm: Math.round(distanceKm(search, row) * 1000) / 1000,
  }));
  return { ...page, items };
}

/** The rows that belong on a page as of `instant`, in order. */
export async function findRows(db, search, page, instant) {
  if (search.sort === 'score' || filtersByScore(search)) {
    // Any outdated restaurant of the area might belong on the page.
    await refreshStale(db, await findStaleInArea(db, search, instant), instant);
  }
  return search.openAt ? findOpen(db, search, page) : findNearby(db, search, page);
}

/** The indexes know opening times to the hour, and the rules settle the minute. */
async function findOpen(db, search, { after, count }) {
  const isOpen = (row) => openStatus(JSON.parse(row.hours), search.openAt) === 'open';
  const open = [];
  let batch = { after, count };
  for (;;) {
    const rows = await findNearby(db, search, batch);
    open.push(...rows.filter(isOpen));
    if (open.length >= count || rows.length < batch.count) return open.slice(0, count);
    batch = {
      after: sortKeyOf(rows.at(-1), search.sort),
      count: Math.min(batch.count * 2, LARGEST_BATCH),
    };
  }
}

async function upToDate(db, rows, instant) {
  const ids = rows.filter((row) => isStale(row, instant)).map((row) => row.id);
  await refreshStale(db, ids, instant);
  const refreshed = await findRestaurants(db, ids);
  return rows.map((row) => refreshed.find(({ id }) => id === row.id) ?? row);
}
