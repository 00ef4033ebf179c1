import { randomUUID } from 'node:crypto';
import { client } from '../../../api/client';
import { createStandIn } from '../../../api/standIn';
import { createReportQueue } from '../../../queue/reportQueue';
import { device } from '../../../storage';

export const POST = 'POST /restaurants/:id/reports';
export const PATCH = 'PATCH /reports/:id';

// Made anew before each test.
export let api, user, restaurant, queue;

export function openQueue({ id: userId, token }) {
  const clock = { now: Date.now, setTimeout, clearTimeout };
  const request = (config) => client.request({ ...config, token });
  return createReportQueue({ userId, device, request, clock });
}

const newReport = (fields) => ({
  id: randomUUID(),
  restaurant,
  visitDate: '2030-06-15',
  serviceChargePct: 4,
  ...fields,
});

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
export const entries = () => queue.getSnapshot().entries;
export const methods = () => api.requests.map(({ route }) => route.split(' ')[0]);
export const onServer = () => api.data.reports.filter(({ status }) => status !== 'deleted');

export async function queued(fields) {
  const report = newReport(fields);
  await queue.add(report);
  return report;
}

/** Tries once while `endTrouble`'s trouble lasts, and stays offline afterwards. */
export async function tryOnce(endTrouble) {
  await queue.resume();
  queue.pause();
  endTrouble();
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2030-06-15T12:00:00Z') });
  api = createStandIn();
  client.defaults.adapter = api.adapter;
  user = api.addUser();
  restaurant = api.addRestaurant();
  queue = openQueue(user);
});

afterEach(() => {
  queue.pause();
  jest.useRealTimers();
});
