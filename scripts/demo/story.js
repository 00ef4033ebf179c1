import { FEATURED, RESTAURANTS } from './restaurants.js';

export const DINER_COUNT = 12;

const everydayReports = (act, diners) =>
  RESTAURANTS.flatMap(({ listing, diners: count, bill }, index) =>
    Array.from({ length: count }, (_, turn) => [
      2 + (index % 9) + 17 * turn,
      () => act.report(diners[(index + turn) % diners.length], listing.name, bill),
    ]),
  );

/** Six diners saw 3%. Since then, four newcomers have seen 8% and nobody has seen 3%. */
const changedFee = (act, diners) =>
  [150, 130, 110, 90, 70, 50, 20, 14, 8, 3].map((daysAgo, turn) => [
    daysAgo,
    () =>
      act.report(diners[turn], FEATURED.changedFee, {
        serviceChargePct: daysAgo > 30 ? 3 : 8,
        cardSurchargePct: 0,
      }),
  ]);

const expiredReports = (act, diners) =>
  [230, 200].map((daysAgo, turn) => [
    daysAgo,
    () => act.report(diners[turn], FEATURED.expiredReports, { cardSurchargePct: 2 }),
  ]);

const owners = (act, [first, second, third]) => [
  [90, () => act.becomeOwner(first, FEATURED.contradictedOwner)],
  [
    89,
    () =>
      act.publish(first, FEATURED.contradictedOwner, [
        { type: 'service_charge', value: 0 },
        { type: 'card_surcharge', value: 0 },
        { type: 'corkage', value: 20 },
        { type: 'large_party_gratuity', value: 20, partyMin: 8 },
      ]),
  ],
  [40, () => act.becomeOwner(second, FEATURED.agreeingOwner)],
  [
    39,
    () =>
      act.publish(second, FEATURED.agreeingOwner, [
        { type: 'service_charge', value: 0 },
        { type: 'card_surcharge', value: 0 },
        { type: 'other', value: 0 },
      ]),
  ],
  [1, () => act.claim(third, FEATURED.pendingClaim)],
];

/** One report that is flagged and waits, and one that a moderator has hidden. */
function disputedReports(act, diners) {
  async function reportAndFlag(author, fields, reason) {
    const report = await act.report(author, FEATURED.disputedReports, fields);
    await act.flag(diners[5], report, reason);
    return report;
  }
  const lunchNextDoor = { cardSurchargePct: 4, note: 'This may have been the place next door.' };
  return [
    [12, async () => act.hide(await reportAndFlag(diners[0], lunchNextDoor, 'wrong_restaurant'))],
    [1, () => reportAndFlag(diners[11], { serviceChargePct: 30 }, 'wrong_amount')],
  ];
}

/** What the invented people did, as `[daysAgo, step]` in the order in which it happened. */
export const storyOf = (act, people) =>
  [
    ...everydayReports(act, people.diners),
    ...changedFee(act, people.diners),
    ...expiredReports(act, people.diners),
    ...owners(act, people.owners),
    ...disputedReports(act, people.diners),
  ].sort(([a], [b]) => b - a);
