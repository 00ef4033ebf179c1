import assert from 'node:assert/strict';
import { assessRestaurant } from '@fee-guide/rules';
import { CLAIM } from './api.js';

export const DINER_COUNT = 10;
export const RESTAURANT_COUNT = 2;

/**
 * Drives the API and keeps its own record of what it did, in plain arrays, so that the expected
 * scores owe nothing to the database. Each operation gives true if it changed something.
 */
export async function createModelWorld(api) {
  const moderator = await api.signUpModerator();
  const diners = await api.signUpMany(DINER_COUNT);
  const places = [];
  while (places.length < RESTAURANT_COUNT) {
    const { id } = await api.addRestaurant(moderator);
    places.push({ id, reports: [], ownerFees: [], claim: null });
  }

  const send = async (...request) => {
    const { status, body } = await api.request(...request);
    assert.ok(status < 300 || status === 409, `${request[1]} ${request[2]} gave ${status}`);
    return status < 300 && (body || true);
  };

  /** An operation on one of a place's reports that are not deleted. */
  const onReport = (act) => async (step) => {
    const reports = places[step.place].reports.filter((report) => report.status !== 'deleted');
    const report = reports[step.pick % reports.length];
    const changes = report && (await act(report, step));
    if (changes) Object.assign(report, changes);
    return Boolean(changes);
  };

  async function create({ place, pick, fees, daysAgo }) {
    const author = diners[pick % DINER_COUNT];
    const fields = { ...fees, visitDate: api.clock.daysAgo(daysAgo) };
    const reply = await send(author, 'POST', `/restaurants/${places[place].id}/reports`, fields);
    if (!reply) return false;
    places[place].reports.push({
      ...fields,
      id: reply.report.id,
      author,
      userId: author.id,
      status: 'active',
      filedOn: api.clock.today(),
      accountCreatedOn: author.createdAt.slice(0, 10),
    });
    return true;
  }

  const operations = {
    create,
    async createMany(step) {
      for (let next = 0; next < step.count; next += 1)
        await create({ ...step, pick: step.pick + next });
      return true;
    },
    edit: onReport(async ({ id, author }, { fees, daysAgo }) => {
      const changes = { ...fees, visitDate: api.clock.daysAgo(daysAgo) };
      return (await send(author, 'PATCH', `/reports/${id}`, changes)) && changes;
    }),
    delete: onReport(
      async ({ id, author }) =>
        (await send(author, 'DELETE', `/reports/${id}`)) && { status: 'deleted' },
    ),
    hide: onReport(
      async ({ id }) =>
        (await send(moderator, 'POST', `/moderation/reports/${id}/hide`)) && { status: 'hidden' },
    ),
    async restore({ place }) {
      const report = places[place].reports.find(({ status }) => status === 'hidden');
      if (!report) return false;
      report.status = 'active';
      return send(moderator, 'POST', `/moderation/reports/${report.id}/restore`);
    },
    async approve({ place, pick }) {
      const owner = diners[pick % DINER_COUNT];
      const claim = await send(owner, 'POST', `/restaurants/${places[place].id}/claims`, CLAIM);
      if (!claim) return false;
      places[place].claim = { id: claim.id, owner };
      return send(moderator, 'POST', `/moderation/claims/${claim.id}/approve`);
    },
    async publish({ place, ownerFees }) {
      const { claim } = places[place];
      if (!claim) return false;
      const confirmedAt = api.clock.now().toISOString();
      places[place].ownerFees = ownerFees.map((fee) => ({ ...fee, confirmedAt }));
      return api.publish(claim.owner, places[place], { fees: ownerFees });
    },
    async revoke({ place }) {
      const { claim } = places[place];
      if (!claim) return false;
      Object.assign(places[place], { claim: null, ownerFees: [] });
      return send(moderator, 'POST', `/moderation/claims/${claim.id}/reject`);
    },
    async deleteAccount({ pick }) {
      const leaver = diners[pick % DINER_COUNT];
      await api.ok(leaver, 'DELETE', '/me');
      for (const place of places) {
        place.reports = place.reports.filter((report) => report.author !== leaver);
        if (place.claim?.owner === leaver) Object.assign(place, { claim: null, ownerFees: [] });
      }
      diners[pick % DINER_COUNT] = await api.signUp();
      return true;
    },
    async passDays({ days }) {
      api.clock.advance({ days });
      // Or their sign-ins would lapse.
      for (const user of [moderator, ...diners]) await api.ok(user, 'GET', '/me');
      return true;
    },
  };

  return {
    places,
    apply: async (step) => Boolean(await operations[step.kind](step)),
    assessFromNothing: ({ reports, ownerFees, claim }) =>
      assessRestaurant({
        reports,
        ownerFees,
        ownerId: claim?.owner.id ?? null,
        today: api.clock.today(),
      }),
  };
}
