import { randomBytes } from 'node:crypto';
import { ownerDetailsSchema, reportSchema, utcDate } from '@fee-guide/rules';
import { insertRestaurant, newListingRow } from '../../backend/database/restaurants.js';
import { grantModerator, signUp } from '../../backend/services/accounts.js';
import { claimListing, publishOwnerDetails } from '../../backend/services/claims.js';
import { approveClaim } from '../../backend/services/moderation/claims.js';
import { hideReport } from '../../backend/services/moderation/reports.js';
import { fileReport, flagReport } from '../../backend/services/reports.js';
import { RESTAURANTS } from './restaurants.js';
import { DINER_COUNT, storyOf } from './story.js';

const DAY_MS = 86_400_000;
const FIRST_DAY_AGO = 300;

const CLAIM = {
  roleTitle: 'General manager',
  contactPhone: '+1 215 555 0100',
  proofNote: 'An invented claim on an invented restaurant.',
};

async function signUpMany(context, role, count, password) {
  const users = [];
  for (let number = 1; number <= count; number += 1) {
    const email = `${role.toLowerCase()}${number}@example.com`;
    const { user } = await signUp(context, { email, password, displayName: `${role} ${number}` });
    users.push(user);
  }
  return users;
}

/** What people can do, through the services that the API calls. Restaurants go by name. */
function actions(context, restaurantIds, moderator) {
  const claim = (user, name) => claimListing(context, user, restaurantIds[name], CLAIM);
  return {
    claim,
    becomeOwner: async (user, name) =>
      approveClaim(context, moderator, (await claim(user, name)).id),
    publish: (user, name, fees) =>
      publishOwnerDetails(context, user, restaurantIds[name], ownerDetailsSchema.parse({ fees })),
    async report(user, name, fields) {
      const report = reportSchema.parse({ ...fields, visitDate: utcDate(context.now()) });
      return (await fileReport(context, user, restaurantIds[name], report)).report;
    },
    flag: (user, report, reason) => flagReport(context, user, report.id, { reason }),
    hide: (report) => hideReport(context, moderator, report.id),
  };
}

/**
 * Plays the demo's past into an empty database. Gives the `accounts` to sign in with, as
 * `{ email, password }` by role, and the `restaurantIds` by name.
 */
export async function seedDemo(db, present) {
  let daysAgo = FIRST_DAY_AGO;
  const context = { db, now: () => new Date(present.getTime() - daysAgo * DAY_MS) };

  const password = `demo-${randomBytes(4).toString('hex')}`;
  const diners = await signUpMany(context, 'Diner', DINER_COUNT, password);
  const owners = await signUpMany(context, 'Owner', 3, password);
  const [moderator] = await signUpMany(context, 'Moderator', 1, password);
  await grantModerator(context, moderator.email);

  const restaurantIds = {};
  for (const { listing } of RESTAURANTS) {
    const row = await insertRestaurant(db, newListingRow(listing, context.now()));
    restaurantIds[row.name] = row.id;
  }

  for (const [day, step] of storyOf(actions(context, restaurantIds, moderator), {
    diners,
    owners,
  })) {
    daysAgo = day;
    await step();
  }

  const signIn = ({ email }) => ({ email, password });
  return {
    accounts: { diner: signIn(diners[0]), owner: signIn(owners[0]), moderator: signIn(moderator) },
    restaurantIds,
  };
}
