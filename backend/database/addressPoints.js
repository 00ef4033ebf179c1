import { sql } from 'kysely';
import { boxesAround, cellOf, cellsIn } from './search/grid.js';
import { slicesOf } from './slices.js';

const MOST_POINTS = 100;

/** `address` is a parsed street address, and `streetLine` is how its source spells it. */
export const addressPointRow = ({ address, streetLine, town, postcode, lat, lng }) => ({
  cell: cellOf({ lat, lng }),
  streetKey: address.streetKey,
  house: address.house,
  streetType: address.streetType,
  spot: `${Math.round(lat * 1000)},${Math.round(lng * 1000)}`,
  houseNumber: houseNumberOf(address),
  streetLine,
  town,
  postcode,
  lat,
  lng,
});

const houseNumberOf = ({ house }) => Number(/\d{1,8}/.exec(house)?.[0] ?? 0);

/** Stores the points that are new, and says how many those were. */
export async function insertAddressPoints(db, rows) {
  let added = 0;
  for (const slice of slicesOf(rows)) {
    const result = await db
      .insertInto('address_points')
      .values(slice)
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    added += Number(result.numInsertedOrUpdatedRows);
  }
  return added;
}

const onStreet = (db, { streetKey, streetType }, area) =>
  db
    .selectFrom('address_points')
    .selectAll()
    .where('streetKey', '=', streetKey)
    .$if(streetType !== '', (query) => query.where('streetType', 'in', [streetType, '']))
    .$if(Boolean(area), (query) =>
      query.where('cell', 'in', boxesAround(area.centre, area.km).flatMap(cellsIn)),
    )
    .limit(MOST_POINTS);

/** The points of one house number, around `area.centre` or, without an area, anywhere. */
export const pointsOfHouse = (db, address, area) =>
  onStreet(db, address, area)
    .where('house', '=', address.house)
    .orderBy('spot')
    .orderBy('streetType')
    .execute();

/** The street's points, those closest in number to the address first. */
export const pointsOfStreet = (db, address, area) =>
  onStreet(db, address, area)
    .orderBy(sql`abs("houseNumber" - ${houseNumberOf(address)})`)
    .orderBy('spot')
    .execute();
