import { issueResetCode } from '../../services/passwords.js';
import { CLAIM, PASSWORD, PHILADELPHIA } from './api.js';

export const ROLES = ['guest', 'diner', 'author', 'owner', 'otherOwner', 'moderator'];

/**
 * One user for each role around a claimed restaurant with the author's flagged report,
 * and an unclaimed restaurant on which a seventh user has a pending claim.
 */
export async function createScene(api) {
  const [diner, author, owner, otherOwner, claimant] = await api.signUpMany(5);
  const moderator = await api.signUpModerator();
  const restaurant = await api.addRestaurant(author);
  const unclaimed = await api.addRestaurant(author);
  await api.makeOwner(owner, restaurant, moderator);
  await api.makeOwner(otherOwner, await api.addRestaurant(author), moderator);
  const { report } = await api.report(author, restaurant, {
    visitDate: api.clock.daysAgo(1),
    serviceChargePct: 4,
  });
  await api.ok(claimant, 'POST', `/reports/${report.id}/flags`, { reason: 'other' });

  return {
    users: { guest: null, diner, author, owner, otherOwner, moderator },
    claimant,
    restaurant,
    unclaimed,
    report,
    claim: await api.claim(claimant, unclaimed),
    resetCode: await issueResetCode({ db: api.db, now: api.clock.now }, claimant.email),
    today: api.clock.today(),
  };
}

const anyone = (status) => Object.fromEntries(ROLES.map((role) => [role, status]));
const signedIn = (status) => ({ ...anyone(status), guest: 401 });
const only = (role, status) => ({ ...signedIn(403), [role]: status });

const onRestaurant = ({ restaurant }) => ({ id: restaurant.id });
const onReport = ({ report }) => ({ id: report.id });
const onClaim = ({ claim }) => ({ id: claim.id });

/** Every route: the status that each role gets, and a valid `{ id, query, body }` for a scene. */
export const ROUTE_TABLE = {
  'GET /health': [anyone(204)],
  'GET /openapi.json': [anyone(200)],
  'GET /credits': [anyone(200)],
  'GET /places': [anyone(200), () => ({ query: { q: 'Philadelphia' } })],

  'POST /accounts': [
    anyone(201),
    ({ claimant }) => ({
      body: { email: `new.${claimant.email}`, password: PASSWORD, displayName: 'Diner' },
    }),
  ],
  'POST /sessions': [
    anyone(201),
    ({ claimant }) => ({ body: { email: claimant.email, password: PASSWORD } }),
  ],
  'POST /password-resets': [
    anyone(204),
    ({ claimant, resetCode }) => ({
      body: { email: claimant.email, code: resetCode, password: PASSWORD },
    }),
  ],
  'DELETE /sessions/current': [signedIn(204)],
  'GET /me': [signedIn(200)],
  'DELETE /me': [signedIn(204)],
  'PUT /me/password': [
    signedIn(204),
    () => ({ body: { currentPassword: PASSWORD, password: PASSWORD } }),
  ],
  'GET /me/reports': [signedIn(200)],
  'GET /me/claims': [signedIn(200)],

  'GET /restaurants': [
    anyone(200),
    () => ({ query: { ...PHILADELPHIA, radiusKm: 5, q: 'test', sort: 'score' } }),
  ],
  'POST /restaurants': [
    signedIn(201),
    () => ({
      body: {
        name: 'New',
        address: '1 New St',
        cuisine: 'Thai',
        ...PHILADELPHIA,
        confirmNew: true,
      },
    }),
  ],
  'GET /restaurants/:id': [anyone(200), onRestaurant],
  'GET /comparison': [anyone(200), ({ restaurant }) => ({ query: { ids: restaurant.id } })],

  'GET /restaurants/:id/reports': [anyone(200), onRestaurant],
  'POST /restaurants/:id/reports': [
    signedIn(201),
    (scene) => ({
      ...onRestaurant(scene),
      body: { visitDate: scene.today, serviceChargePct: 4, note: 'Lunch' },
    }),
  ],
  'PATCH /reports/:id': [
    only('author', 200),
    (scene) => ({ ...onReport(scene), body: { tipLowPct: 18, note: 'Dinner' } }),
  ],
  'DELETE /reports/:id': [only('author', 204), onReport],
  'POST /reports/:id/flags': [
    { ...signedIn(201), author: 403 },
    (scene) => ({ ...onReport(scene), body: { reason: 'abusive' } }),
  ],

  'POST /restaurants/:id/claims': [
    signedIn(201),
    ({ unclaimed }) => ({ id: unclaimed.id, body: CLAIM }),
  ],
  'PUT /restaurants/:id/owner-details': [
    only('owner', 200),
    (scene) => ({
      ...onRestaurant(scene),
      body: {
        fees: [{ type: 'other', value: 2, label: 'Bread' }],
        hours: [{ weekday: 1, opens: '11:00', closes: '22:00' }],
      },
    }),
  ],

  'GET /moderation/claims': [only('moderator', 200), () => ({ query: { status: 'pending' } })],
  'POST /moderation/claims/:id/approve': [only('moderator', 200), onClaim],
  'POST /moderation/claims/:id/reject': [only('moderator', 200), onClaim],
  'GET /moderation/reports': [only('moderator', 200)],
  'POST /moderation/reports/:id/hide': [only('moderator', 200), onReport],
  'POST /moderation/reports/:id/restore': [only('moderator', 200), onReport],
  'GET /moderation/restaurants': [only('moderator', 200)],
  'PATCH /moderation/restaurants/:id': [
    only('moderator', 200),
    (scene) => ({
      ...onRestaurant(scene),
      body: { name: 'Renamed', currency: 'USD', ...PHILADELPHIA },
    }),
  ],
};

/** A route's valid request in a scene, as `{ method, template, id, query, body }`. */
export function validRequest(route, scene) {
  const [method, template] = route.split(' ');
  const [, describe] = ROUTE_TABLE[route];
  return { method, template, ...describe?.(scene) };
}

export function pathOf({ template, id, query }) {
  const path = template.replace(':id', () => id);
  return query ? `${path}?${new URLSearchParams(query)}` : path;
}
