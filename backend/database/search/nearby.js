import { sql } from 'kysely';
import { SUMMARY_COLUMNS } from '../restaurants.js';
import { chordFrom, chordToKm, inBox, inCircle } from './area.js';
import { filterConditions } from './filters.js';
import { boxesAround, cellsIn } from './grid.js';

/** What each sort orders by. The values of a page's last row are the next page's cursor. */
export const SORT_KEYS = {
  distance: ['chord', 'id'],
  score: ['scoreRank', 'nameKey', 'id'],
  name: ['nameKey', 'id'],
};

const FIRST_RING_KM = 0.6;
const WIDENING = 4;

/** A circle this small has so few rows that sorting them all beats walking whole cells. */
const SMALL_RADIUS_KM = 1;

/** Near the poles cells are slivers, and a circle touches too many to ask each. */
const MOST_CELLS = 24;

export const sortKeyOf = (row, sort) => SORT_KEYS[sort].map((column) => row[column]);

/** Up to `count` rows of a search in its order, from just past the sort key `after`. */
export function findNearby(db, search, page) {
  if (search.sort === 'distance') return findInWideningRings(db, search, page);

  const boxes = boxesAround(search, search.radiusKm);
  const cells = boxes.flatMap(cellsIn);
  const walkCells = search.radiusKm > SMALL_RADIUS_KM && cells.length <= MOST_CELLS;
  const regions = walkCells ? cells.map((cell) => sql`cell = ${cell}`) : boxes.map(inBox);
  return mergeRegions(db, search, regions, page);
}

async function findInWideningRings(db, search, { after, count }) {
  const rows = [];
  const startKm = after ? chordToKm(after[0]) : 0;
  for (let ringKm = FIRST_RING_KM; ; ringKm *= WIDENING) {
    // A ring of the same area on every page, however far out the page starts.
    const radiusKm = Math.min(search.radiusKm, Math.hypot(startKm, ringKm));
    const regions = boxesAround(search, radiusKm).map(inBox);
    const rest = {
      after: rows.length > 0 ? sortKeyOf(rows.at(-1), 'distance') : after,
      count: count - rows.length,
    };
    rows.push(...(await mergeRegions(db, { ...search, radiusKm }, regions, rest)));
    if (rows.length === count || radiusKm === search.radiusKm) return rows;
  }
}

/** Takes a page from each region's stretch of an index, and reads the rows of the best. */
async function mergeRegions(db, search, regions, { after, count }) {
  const keys = SORT_KEYS[search.sort];
  const valueOf = (key) => (key === 'chord' ? chordFrom(search) : sql.ref(key));
  const order = sql.join(keys.map(sql.ref));
  const selected = sql.join(keys.map((key) => sql`${valueOf(key)} as ${sql.ref(key)}`));
  const conditions = [...filterConditions(search), inCircle(search, search.radiusKm)];
  if (after) conditions.push(sql`(${sql.join(keys.map(valueOf))}) > (${sql.join(after)})`);

  const pages = regions.map(
    (region) => sql`
      select * from (
        select ${selected} from restaurants
        where ${sql.join([region, ...conditions], sql` and `)}
        order by ${order} limit ${count}
      ) as region`,
  );
  const pageKeys = sql.join(keys.map((key) => sql.ref(`page.${key}`)));
  const { rows } = await sql`
    select ${pageKeys}, ${sql.join(SUMMARY_COLUMNS.filter((column) => column !== 'id').map(sql.ref))}
    from (${sql.join(pages, sql` union all `)} order by ${order} limit ${count}) as page
    join restaurants on restaurants.id = page.id
    order by ${pageKeys}`.execute(db);
  return rows;
}
