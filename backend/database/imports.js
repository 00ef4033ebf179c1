import { foldText } from '@fee-guide/rules';
import { sql } from 'kysely';
import { inTransaction, isPostgres } from './connection.js';
import { newListingRow } from './restaurants.js';
import { bandOf, bandsIn, boxesAround, cellOf } from './search/grid.js';

const IMPORT_LOCK = 461_053_902;

const MATCH_COLUMNS = [
  'id',
  'nameKey',
  'lat',
  'lng',
  'placeId',
  'importKey',
  'credit',
  'address',
  'cuisine',
  'hours',
  'hoursByOwner',
];

/** A write transaction that waits for any other import's, so that two never add one listing. */
export const inImportTransaction = (db, work) =>
  inTransaction(db, async (trx) => {
    if (isPostgres(trx)) await sql`select pg_advisory_xact_lock(${IMPORT_LOCK})`.execute(trx);
    return work(trx);
  });

/** A row's name and position. It sorts as the search indexes do, neighbours together. */
export const importKeyOf = ({ name, lat, lng }) =>
  `${cellOf({ lat, lng })} ${bandOf(lat)} ${lng} ${lat} ${foldText(name).slice(0, 250)}`.toWellFormed();

export const importedListingRow = (listing, instant) => ({
  ...newListingRow(listing, instant),
  importKey: importKeyOf(listing),
});

function namesakesNear(rows, km) {
  const strips = rows.flatMap((row) =>
    boxesAround(row, km).flatMap((box) =>
      bandsIn(box).map(
        (band) =>
          sql`(${sql.lit(band)}, ${sql.lit(box.west)}, ${sql.lit(box.east)}, ${row.nameKey})`,
      ),
    ),
  );
  return sql`(select near.id from (values ${sql.join(strips)}) as strip cross join restaurants as near
    where near.band = strip.column1 and near.lng between strip.column2 and strip.column3
      and near."nameKey" = strip.column4)`;
}

/** The listings that share a row's `placeId` or `importKey`, or its name within about `km`. */
export async function possibleMatches(trx, rows, km) {
  const valuesOf = (column) => rows.map((row) => row[column]);
  const matches = new Map();
  for (const [column, values] of [
    ['placeId', valuesOf('placeId')],
    ['importKey', valuesOf('importKey')],
    ['id', namesakesNear(rows, km)],
  ]) {
    const found = await trx
      .selectFrom('restaurants')
      .select(MATCH_COLUMNS)
      .where(column, 'in', values)
      .execute();
    for (const listing of found) matches.set(listing.id, listing);
  }
  return [...matches.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
}

export async function insertListings(trx, rows) {
  if (rows.length > 0) await trx.insertInto('restaurants').values(rows).execute();
}

/** Writes nothing if it would replace hours that an owner has published in the meantime. */
export const updateImported = (trx, id, columns) =>
  trx
    .updateTable('restaurants')
    .set(columns)
    .where('id', '=', id)
    .$if('hours' in columns, (query) => query.where('hoursByOwner', '=', 0))
    .execute();
