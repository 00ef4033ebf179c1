import { randomUUID } from 'node:crypto';
import { assessRestaurant, feeOf, utcDate } from '@fee-guide/rules';
import { sql } from 'kysely';
import { readPage } from './keyset.js';
import { hoursKeys, scoreKeys, searchKeys } from './search/keys.js';

// Most listings are never reported on, and store no assessment at all.
const UNREPORTED = assessRestaurant({
  reports: [],
  ownerFees: [],
  ownerId: null,
  today: '2000-01-01',
});

/** What `toSummary` and `isStale` read. */
export const SUMMARY_COLUMNS = [
  'id',
  'name',
  'cuisine',
  'address',
  'lat',
  'lng',
  'placeId',
  'currency',
  'credit',
  'listed',
  'invented',
  'claimedBy',
  'hours',
  'score',
  'shield',
  'scoreUpdatedAt',
  'staleOn',
  'assessment',
];

export const isStale = (row, instant) => row.staleOn !== null && row.staleOn <= utcDate(instant);

/** The public restaurant, without the evidence that only its detail shows. */
export function toSummary(row) {
  const { fees, unverified, arithmetic } = row.assessment ? JSON.parse(row.assessment) : UNREPORTED;
  return {
    id: row.id,
    name: row.name,
    cuisine: row.cuisine,
    address: row.address,
    lat: row.lat,
    lng: row.lng,
    placeId: row.placeId,
    currency: row.currency,
    credit: row.credit,
    listed: row.listed === 1,
    invented: row.invented === 1,
    claimed: row.claimedBy !== null,
    hours: JSON.parse(row.hours),
    score: row.score,
    shield: row.shield,
    scoreUpdatedAt: row.scoreUpdatedAt,
    fees,
    unverified,
    arithmetic,
  };
}

export function toRestaurant(row) {
  const evidence = row.evidence
    ? JSON.parse(row.evidence)
    : { ...UNREPORTED.evidence, asOf: utcDate(new Date(row.scoreUpdatedAt)) };
  return { ...toSummary(row), evidence };
}

/** The row of a listing that nobody has reported on yet. */
export function newListingRow(listing, instant) {
  const { id = randomUUID(), placeId = null, credit = null, createdBy = null } = listing;
  return {
    id,
    ...listingColumns({ listed: true, ...listing }),
    ...hoursColumns(listing.hours ?? []),
    placeId,
    credit,
    invented: listing.invented ? 1 : 0,
    createdBy,
    createdAt: instant.toISOString(),
    scoreUpdatedAt: instant.toISOString(),
  };
}

export const listingColumns = ({ name, cuisine, address, lat, lng, currency, listed }) => ({
  name,
  cuisine,
  address,
  lat,
  lng,
  currency,
  listed: listed ? 1 : 0,
  ...searchKeys({ name, cuisine, lat, lng }),
});

export const hoursColumns = (hours) => ({ hours: JSON.stringify(hours), ...hoursKeys(hours) });

export function assessmentColumns(assessment, instant) {
  const { score, shield, staleOn, fees, unverified, arithmetic, evidence } = assessment;
  return {
    score,
    shield,
    staleOn,
    contradicted: contradictedFees(fees).length > 0 ? 1 : 0,
    scoreUpdatedAt: instant.toISOString(),
    assessment: JSON.stringify({ fees, unverified, arithmetic }),
    evidence: JSON.stringify(evidence),
    ...scoreKeys(assessment),
  };
}

/** The owner's fees that diners contradict, with several other fees as their sum. */
export const contradictedFees = (fees) =>
  fees.filter((fee) => fee.dinersReport !== null).map((fee) => feeOf(fees, fee.type));

export const insertRestaurant = (db, row) =>
  db.insertInto('restaurants').values(row).returningAll().executeTakeFirstOrThrow();

export const updateRestaurant = (db, id, columns) =>
  db
    .updateTable('restaurants')
    .set(columns)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

export const findRestaurants = async (db, ids) =>
  ids.length ? db.selectFrom('restaurants').selectAll().where('id', 'in', ids).execute() : [];

export const restaurantExists = async (db, id) =>
  Boolean(await db.selectFrom('restaurants').select('id').where('id', '=', id).executeTakeFirst());

export const pageOfUnlisted = (db, page) =>
  readPage(
    db.selectFrom('restaurants').select('id').where('listed', '=', sql.lit(0)),
    ['id'],
    'asc',
    page,
  );

export async function staleClaimedIds(db, instant) {
  const rows = await db
    .selectFrom('restaurants')
    .select('id')
    .where('claimedBy', 'is not', null)
    .where('staleOn', '<=', utcDate(instant))
    .execute();
  return rows.map((row) => row.id);
}
