import assert from 'node:assert/strict';
import { addDays } from '@fee-guide/rules';
import { seededDraws } from './random.js';
import { assertScoresInStep, call, daysAgo, eventually, populate } from './faults.js';

const DELETED = 'deleted';
const VISIT_DAYS = 150;

/**
 * A diner who files, edits and deletes reports one after another, and who like the app sends a
 * write again until it is acknowledged.
 */
class Writer {
  /** What the server has acknowledged of each report: its service charge, or that it is deleted. */
  acknowledged = new Map();
  unanswered = null;
  firstVisit = daysAgo(VISIT_DAYS);

  constructor(diner, restaurants) {
    this.diner = diner;
    this.restaurants = restaurants;
    this.draws = seededDraws(diner.id);
  }

  /** Gives the reply, or null if the connection failed. */
  async write(server) {
    this.unanswered ??= this.nextWrite();
    const { id, state, request } = this.unanswered;
    const reply = await call(server, this.diner, ...request).catch(() => null);
    if (reply?.status < 300) {
      this.acknowledged.set(id, state);
      this.unanswered = null;
    }
    return reply;
  }

  nextWrite() {
    const { draws, acknowledged, restaurants } = this;
    const serviceChargePct = draws.pick([0, 3, 4, 5, 18, 20]);
    const active = [...acknowledged.keys()].filter((id) => acknowledged.get(id) !== DELETED);
    const round = Math.floor(acknowledged.size / restaurants.length);
    const restaurant = restaurants[acknowledged.size % restaurants.length];

    if (active.length === 0 || (round < VISIT_DAYS && draws.chance(0.5))) {
      const report = {
        id: draws.uuid(),
        visitDate: addDays(this.firstVisit, round),
        serviceChargePct,
      };
      return {
        id: report.id,
        state: serviceChargePct,
        request: ['POST', `/restaurants/${restaurant.id}/reports`, report],
      };
    }
    const id = draws.pick(active);
    return active.length === 1 || draws.chance(0.7)
      ? { id, state: serviceChargePct, request: ['PATCH', `/reports/${id}`, { serviceChargePct }] }
      : { id, state: DELETED, request: ['DELETE', `/reports/${id}`] };
  }

  /** The database holds every acknowledged write, perhaps the unanswered one, and nothing else. */
  async assertStoredIn(db) {
    const rows = await db
      .selectFrom('reports')
      .selectAll()
      .where('userId', '=', this.diner.id)
      .execute();
    const stored = new Map(
      rows.map((row) => [row.id, row.status === DELETED ? DELETED : row.serviceChargePct]),
    );
    const expected = new Map(this.acknowledged);
    const { id, state } = this.unanswered ?? {};
    if (id && stored.get(id) === state) expected.set(id, state);
    assert.deepEqual(stored, expected);
  }
}

/** Keeps every writer busy until `stop()` or the end of the test `t`. No reply is a null status. */
export function keepWriting(t, server, writers) {
  const statuses = [];
  let stopped = false;
  const writing = writers.map(async (writer) => {
    while (!stopped && !t.signal.aborted)
      statuses.push((await writer.write(server))?.status ?? null);
  });
  return {
    statuses,
    async untilMoreAcknowledged(count) {
      const acknowledged = () => statuses.filter((status) => status && status < 300).length;
      const target = acknowledged() + count;
      await eventually(() => acknowledged() >= target, `${count} more writes are acknowledged`);
    },
    async stop() {
      stopped = true;
      await Promise.all(writing);
    },
  };
}

export async function assertNothingLost(db, writers) {
  for (const writer of writers) await writer.assertStoredIn(db);
  await assertScoresInStep(db);
}

export async function addWriters(db) {
  const { diners, restaurants } = await populate(db, { diners: 8, restaurants: 3 });
  return diners.map((diner) => new Writer(diner, restaurants));
}

export const failuresIn = (statuses) =>
  new Set(statuses.filter((status) => !status || status >= 300));
