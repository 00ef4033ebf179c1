import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hoursOn } from '@fee-guide/rules';
import { readHours } from '../../importers/hours.js';

/** Sunday to Saturday, with "-" for a closed day. */
const week = (hours) =>
  [0, 1, 2, 3, 4, 5, 6].map((weekday) =>
    hoursOn(hours, weekday)
      .map(({ opens, closes, closed }) => (closed ? '-' : `${opens}-${closes}`))
      .join(),
  );

const times = (count, day) => Array(count).fill(day);
const WEEKDAYS = ['-', ...times(5, '09:00-17:00'), '-'];

for (const [text, expected] of [
  ['Mo-Fr 09:00-17:00', WEEKDAYS],
  ['MO–FR 9-17;', WEEKDAYS],
  ['Monday to Friday: 9 a.m. - 5 p.m.', WEEKDAYS],
  ['Mo-Fr 09.00-17.00; Sa,Su closed; PH off', WEEKDAYS],
  ['Mo-Su 09:00-17:00; Sa-Su off', WEEKDAYS],
  ['24/7', times(7, '00:00-00:00')],
  ['Daily 11:00-24:00', times(7, '11:00-00:00')],
  ['11:30-14:00, 17:00-22:00', times(7, '11:30-14:00,17:00-22:00')],
  ['Fr 18:00-02:00; Sa 12:00-22:00', [...times(5, '-'), '18:00-02:00', '12:00-22:00']],
  [
    'Fr-Mo 10:00-20:00; Mo 12:00-15:00',
    ['10:00-20:00', '12:00-15:00', '-', '-', '-', '10:00-20:00', '10:00-20:00'],
  ],
  ['Su 11:00-14:00, Su 17:00-22:00', ['11:00-14:00,17:00-22:00', ...times(6, '-')]],
]) {
  test(`"${text}" is read`, () => assert.deepEqual(week(readHours(text)), expected));
}

for (const text of [
  '',
  'evenings',
  'Mo off',
  'Mo-Fr',
  'Mo-Fr 17:00+',
  'Mo-Fr 5-10pm',
  'Mo-Fr 5:30-10:00',
  'Mo-Fr 11:00-2:00',
  'Su 11:30-11:00',
  'Mo-Fr 25:00-26:00',
  'S-S 7am-5pm',
  'Apr-Oct Mo-Su 10:00-20:00',
  'Su[1] 10:00-14:00',
  'sunrise-sunset',
  'Mo-Fr 10:00-20:00 "by appointment"',
  'Mo-Su 11:00-22:00; Tu 14:00-16:00 off',
  'Mo-Fr 11:00-14:00; 17:00-22:00',
]) {
  test(`"${text}" leaves the hours unknown`, () => assert.deepEqual(readHours(text), []));
}
