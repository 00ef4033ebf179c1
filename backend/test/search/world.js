// A seeded set of restaurants with real reports, and the slow, obvious search to compare with.

import {
  addDays,
  assessRestaurant,
  distanceKm,
  foldText,
  isVerifiedNone,
  openStatus,
} from '@fee-guide/rules';
import { inTransaction } from '../../database/connection.js';
import { insertReport } from '../../database/reports.js';
import { insertRestaurant, newListingRow } from '../../database/restaurants.js';
import { insertUser } from '../../database/users.js';
import { recomputeRestaurant } from '../../services/recompute.js';

const NAMES = [
  'Amber Fox',
  'amber fox',
  'Ámber Fox',
  'Café Élan',
  'CAFE ELAN',
  'Øl & Brød',
  'Straße 9',
  'Zinc',
  'zinc bar',
  '100% Fig',
  'Fig_Tree',
  'Fig Tree!',
  "O'Raven",
  'Back\\Slash',
  '寿司 Ivy',
  'ｚ Grill',
  '🍜 Noodle',
  '\ufffd Diner',
];
const CUISINES = ['Thai', 'Crêpes', 'Café', 'Pizza'];

const onDays = (weekdays, opens, closes) =>
  weekdays.map((weekday) => ({ weekday, opens, closes, closed: false }));
const WEEK = [0, 1, 2, 3, 4, 5, 6];
const HOURS = [
  [],
  onDays(WEEK, '11:30', '22:15'),
  onDays(WEEK, '00:00', '00:00'),
  [...onDays([1, 2, 3], '11:45', '14:00'), ...onDays([1, 2, 3], '18:00', '22:00')],
  [...onDays([6], '18:00', '02:00'), { weekday: 0, opens: null, closes: null, closed: true }],
];

const DINERS = ['diner-1', 'diner-2', 'diner-3', 'diner-4'];
const JOINED_ON = '2020-01-01';

export async function addDiners(db) {
  for (const id of DINERS) {
    await insertUser(db, {
      id,
      email: `${id}@example.com`,
      displayName: id,
      passwordHash: '',
      createdAt: `${JOINED_ON}T00:00:00.000Z`,
    });
  }
}

/** Stores `count` restaurants within 30 km of `center`, and gives them with their reports. */
export function addRestaurantsAround({ db, clock }, draws, center, count) {
  const foodHall = draws.pointAt(center, 0.5);
  const anywhere = () => draws.pointAt(center, 30 * draws.fraction() ** 2);
  const restaurants = Array.from({ length: count }, () => ({
    id: draws.uuid(),
    name: draws.pick(NAMES),
    cuisine: draws.pick(CUISINES),
    address: '1 Test St',
    ...draws.pick([center, foodHall, ...Array.from({ length: 14 }, anywhere)]),
    currency: 'USD',
    listed: draws.chance(0.9),
    hours: draws.pick(HOURS),
    reports: drawReports(draws, clock.today()),
  }));

  return inTransaction(db, async (trx) => {
    for (const { reports, ...listing } of restaurants) {
      await insertRestaurant(trx, newListingRow(listing, clock.now()));
      for (const report of reports) {
        const filedAt = `${report.visitDate}T00:00:00.000Z`;
        await insertReport(trx, {
          ...report,
          restaurantId: listing.id,
          createdAt: filedAt,
          updatedAt: filedAt,
        });
      }
      if (reports.length > 0) await recomputeRestaurant(trx, listing.id, clock.now());
    }
    return restaurants;
  });
}

/** Up to two pairs of diners who each agree, so that an expiry can move a score either way. */
function drawReports(draws, today) {
  const pairs = [DINERS.slice(0, 2), DINERS.slice(2)].filter(() => draws.chance(0.5));
  return pairs.flatMap((pair) => {
    const fees = {
      serviceChargePct: draws.pick([0, 0, 4, 10, 20, null]),
      cardSurchargePct: draws.pick([0, 3, null]),
      tipLowPct: draws.pick([18, 22, null]),
    };
    return pair.map((userId) => ({
      ...fees,
      id: draws.uuid(),
      userId,
      status: 'active',
      visitDate: addDays(today, -draws.below(180)),
    }));
  });
}

export const assessedOn = (restaurants, today) =>
  restaurants.map((restaurant) => {
    const reports = restaurant.reports.map((report) => ({
      ...report,
      filedOn: report.visitDate,
      accountCreatedOn: JOINED_ON,
    }));
    return { ...restaurant, ...assessRestaurant({ reports, today }) };
  });

const byCodePoint = (a, b) => Buffer.compare(Buffer.from(a), Buffer.from(b));

/** What a search must give, from restaurants as `assessedOn` gives them. */
export function bruteForceSearch(restaurants, search) {
  const { radiusKm, sort, q = '', shields, noServiceCharge, noCardSurcharge, openAt } = search;
  const byName = (a, b) => byCodePoint(foldText(a.name), foldText(b.name));
  const compare = {
    distance: (a, b) => distanceKm(search, a) - distanceKm(search, b),
    score: (a, b) => (b.score ?? -1) - (a.score ?? -1) || byName(a, b),
    name: byName,
  }[sort];

  return restaurants
    .filter((place) => place.listed && distanceKm(search, place) <= radiusKm)
    .filter(({ name, cuisine }) =>
      [name, cuisine].some((text) => foldText(text).includes(foldText(q))),
    )
    .filter(({ shield }) => !shields || shields.includes(shield))
    .filter(({ fees }) => !noServiceCharge || isVerifiedNone(fees, 'service_charge'))
    .filter(({ fees }) => !noCardSurcharge || isVerifiedNone(fees, 'card_surcharge'))
    .filter(({ hours }) => !openAt || openStatus(hours, openAt) === 'open')
    .sort((a, b) => compare(a, b) || byCodePoint(a.id, b.id));
}

export const searchPath = (search) => `/restaurants?${new URLSearchParams(search)}`;
