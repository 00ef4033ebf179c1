import assert from 'node:assert/strict';
import { it } from 'node:test';

import {
  apiVisitWindow,
  deviceVisitWindow,
  localDate,
  visitDateProblem,
  wallClock,
} from '../index.js';

it("reads the device's clock in its own time zone", (t) => {
  const zone = process.env.TZ;
  t.after(() => (zone ? (process.env.TZ = zone) : delete process.env.TZ));

  process.env.TZ = 'Pacific/Auckland';
  assert.equal(wallClock('2027-01-06T20:00:00Z'), '2027-01-07T09:00');
  process.env.TZ = 'America/Los_Angeles';
  assert.equal(wallClock('2027-01-07T03:00:00Z'), '2027-01-06T19:00');
  assert.equal(localDate('2027-01-07T03:00:00Z'), '2027-01-06');
});

it('lets the API accept any date that some time zone allows', () => {
  const at = (time) => Object.values(apiVisitWindow(`2027-01-06T${time}:00Z`));
  assert.deepEqual(at('09:59'), ['2026-01-05', '2027-01-06']);
  assert.deepEqual(at('10:00'), ['2026-01-05', '2027-01-07']);
  assert.deepEqual(at('11:59'), ['2026-01-05', '2027-01-07']);
  assert.deepEqual(at('12:00'), ['2026-01-06', '2027-01-07']);
});

it('accepts visits from a year ago to today, also on a leap day', () => {
  const window = deviceVisitWindow('2028-02-29');
  assert.deepEqual(
    ['2027-02-27', '2027-02-28', '2028-02-29', '2028-03-01'].map((d) =>
      visitDateProblem(d, window),
    ),
    ['date_too_old', null, null, 'date_future'],
  );
});
