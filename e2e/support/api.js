import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { utcDate } from '@fee-guide/rules';

import { ROOT } from '../../scripts/support/run.js';

/** Where the browser is, and where restaurants are added: central Philadelphia. */
export const HERE = { lat: 39.9526, lng: -75.1652 };

export const PASSWORD = 'a long password';

/** Sets a scene through the real API of `server`. Every call throws on a refusal. */
export function connectApi(server) {
  let accounts = 0;
  let lister;

  async function call(method, path, { as, body } = {}) {
    const response = await fetch(`${server.url}/api${path}`, {
      method,
      headers: {
        ...(as && { authorization: `Bearer ${as.token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${text}`);
    return text ? JSON.parse(text) : null;
  }

  const api = {
    call,

    /** Runs a `fee-guide` command on the server's database, and gives what it printed. */
    async command(...args) {
      const options = { cwd: ROOT, env: { ...process.env, ...server.env } };
      const run = promisify(execFile)(process.execPath, ['backend/cli.js', ...args], options);
      return (await run).stdout;
    },

    /** A new account: `{ token, user, email, password }`. */
    async signUp(details) {
      accounts += 1;
      const body = {
        email: `diner${accounts}@example.com`,
        password: PASSWORD,
        displayName: `Diner ${accounts}`,
        ...details,
      };
      return { ...body, ...(await call('POST', '/accounts', { body })) };
    },

    async moderator() {
      const account = await api.signUp();
      await api.command('grant-moderator', account.email);
      return { ...account, user: await call('GET', '/me', { as: account }) };
    },

    async addRestaurant(details) {
      lister ??= api.signUp({ email: 'lister@example.com' });
      const body = {
        name: 'Copper Ladle',
        cuisine: 'Thai',
        address: '1 Invented St, Philadelphia, PA',
        ...HERE,
        confirmNew: true,
        ...details,
      };
      return call('POST', '/restaurants', { as: await lister, body });
    },

    restaurant: ({ id }) => call('GET', `/restaurants/${id}`),

    /** Gives `{ report, restaurant, effects }`. Without `as`, a new diner reports. */
    report: async ({ id }, fields, as) =>
      call('POST', `/restaurants/${id}/reports`, {
        as: as ?? (await api.signUp()),
        body: { visitDate: utcDate(new Date()), ...fields },
      }),

    /** Two new diners report the same fees. */
    async verify(restaurant, fields) {
      await api.report(restaurant, fields);
      return api.report(restaurant, fields);
    },

    reportsOf: async (as) => (await call('GET', '/me/reports?limit=100', { as })).items,

    claim: ({ id }, as) =>
      call('POST', `/restaurants/${id}/claims`, {
        as,
        body: { roleTitle: 'Manager', contactPhone: '215 555 0100', proofNote: 'Call the desk' },
      }),

    /** A new account whose claim is approved, having published `{ fees, hours }` if given. */
    async owner(restaurant, details) {
      const [owner, moderator] = [await api.signUp(), await api.moderator()];
      const claim = await api.claim(restaurant, owner);
      await call('POST', `/moderation/claims/${claim.id}/approve`, { as: moderator });
      const path = `/restaurants/${restaurant.id}/owner-details`;
      if (details) await call('PUT', path, { as: owner, body: details });
      return owner;
    },
  };
  return api;
}
