import { isPostgres } from '../connection.js';
import { runPrepared } from '../prepared.js';
import { SUMMARY_COLUMNS } from '../restaurants.js';
import { CHORD, chordToKm, circleValues, coverOfBoxes, coverOfCells, IN_CIRCLE } from './area.js';
import { filterOf, filtersByScore } from './filters.js';
import { boxesAround, cellsIn } from './grid.js';

const SORT_KEYS = {
  distance: ['chord', 'id'],
  score: ['scoreRank', 'nameKey', 'id'],
  name: ['nameKey', 'id'],
};

const FIRST_RING_KM = 0.6;
const FIRST_FILTERED_RING_KM = 1.8;
const WIDENING = 4;

/** A circle this small has so few rows that sorting them all beats walking whole cells. */
const SMALL_RADIUS_KM = 1;

/** Near the poles cells are slivers, and a circle touches too many to ask each. */
const MOST_CELLS = 24;

const quoted = (column) => `"${column}"`;
const valueOf = (key) => (key === 'chord' ? CHORD : quoted(key));
const pastKey = (keys) => `(${keys.map(valueOf)}) > (${keys.map((_, index) => `@after${index}`)})`;
const ROW_COLUMNS = SUMMARY_COLUMNS.filter((column) => column !== 'id').map(quoted);

export const sortKeyOf = (row, sort) => SORT_KEYS[sort].map((key) => row[key]);

/** Up to `count` rows of a search in its order, from just past the sort key `after`. */
export function findNearby(db, search, { after, count }) {
  if (search.sort === 'distance') return findInWideningRings(db, search, { after, count });

  const boxes = boxesAround(search, search.radiusKm);
  const cells = boxes.flatMap(cellsIn);
  const walkCells = search.radiusKm > SMALL_RADIUS_KM && cells.length <= MOST_CELLS;
  return findInCover(db, search, walkCells ? coverOfCells(cells) : coverOfBoxes(boxes), {
    after,
    count,
  });
}

async function findInWideningRings(db, search, { after, count }) {
  const rows = [];
  const startKm = after ? chordToKm(after[0]) : 0;
  const isFiltered = filtersByScore(search) || search.q;
  for (let ringKm = isFiltered ? FIRST_FILTERED_RING_KM : FIRST_RING_KM; ; ringKm *= WIDENING) {
    // A ring has the same area on every page, however far out the page starts.
    const reachKm = Math.hypot(startKm, ringKm);
    const radiusKm = reachKm * 2 > search.radiusKm ? search.radiusKm : reachKm;
    const cover = coverOfBoxes(boxesAround(search, radiusKm));
    const rest = {
      after: rows.length > 0 ? sortKeyOf(rows.at(-1), 'distance') : after,
      count: count - rows.length,
    };
    rows.push(...(await findInCover(db, { ...search, radiusKm }, cover, rest)));
    if (rows.length === count || radiusKm === search.radiusKm) return rows;
  }
}

function findInCover(db, search, cover, { after, count }) {
  const filter = filterOf(search);
  const keys = SORT_KEYS[search.sort];
  const conditions = [filter.condition, IN_CIRCLE, ...(after ? [pastKey(keys)] : [])];
  const text = pageSql(db, keys, cover.conditions, conditions.join(' and '));
  const values = Object.assign(
    { count },
    filter.values,
    cover.values,
    circleValues(search, search.radiusKm),
  );
  after?.forEach((value, index) => (values[`after${index}`] = value));
  return runPrepared(db, text, values);
}

/** Takes a page from each stretch of an index, merges them, and reads only the winners' rows. */
function pageSql(db, keys, stretches, filter) {
  // SQLite's indexes carry the row's own number, which spares a look-up by id.
  const rowKey = isPostgres(db) ? 'id' : 'rowid';
  const selected = [...new Set([...keys, rowKey])].map(
    (key) => `${valueOf(key)} as ${quoted(key)}`,
  );
  const pageKeys = keys.map((key) => `page.${quoted(key)}`);
  // SQLite would plan again on every run if the limit were a bare parameter.
  const firstRows = `order by ${keys.map(quoted)} limit cast(@count as integer)`;

  const pages = stretches.map(
    (stretch) => `
      select * from (
        select ${selected} from restaurants
        where ${stretch} and ${filter}
        ${firstRows}
      ) as stretch`,
  );
  return `
    select ${pageKeys}, ${ROW_COLUMNS}
    from (${pages.join(' union all ')} ${firstRows}) as page
    join restaurants on restaurants.${rowKey} = page.${rowKey}
    order by ${pageKeys}`;
}
