import { FIELD_ERROR_CODES } from '@fee-guide/rules';
import { toApiError } from '../../api/ApiError';
import errors from '../../locales/en/errors.json';
import { errorText, fieldErrorText } from '../../utils/errorText';
import {
  formatClock,
  formatDay,
  formatDistance,
  formatMoment,
  formatMoney,
  formatPercent,
} from '../../utils/format';

test('every field error of the rules has its own words', () => {
  expect(Object.keys(errors.field)).toEqual(expect.arrayContaining(FIELD_ERROR_CODES));
  expect(FIELD_ERROR_CODES.map(fieldErrorText).join()).not.toMatch(/{{|undefined|NaN/);
  expect(fieldErrorText('amount_range')).toBe('Enter an amount from 0 to 100,000.');
});

test.each([
  [{ code: 'ERR_NETWORK' }, { status: null, code: 'unreachable', unreachable: true }],
  [{ code: 'ECONNABORTED' }, { status: null, code: 'timeout', unreachable: false }],
  [{ response: { status: 502, data: '<html>' } }, { status: 502, code: 'unavailable' }],
  [
    {
      response: {
        status: 429,
        headers: { 'retry-after': '30' },
        data: { error: { code: 'rate_limited' } },
      },
    },
    { code: 'rate_limited', retryAfter: 30 },
  ],
])('the failure %j is read as %j', (failure, expected) => {
  const error = toApiError(failure);
  expect(error).toMatchObject(expected);
  expect(errorText(error)).toBe(errors.api[expected.code]);
});

test('a refusal names the limit of the rules', () => {
  expect(errorText({ code: 'claim_cooldown' })).toMatch('again 7 days after');
});

test('an unknown failure gets plain words, never its raw message', () => {
  expect(errorText(new TypeError('x is undefined'))).toBe(errors.api.unknown);
});

test('amounts keep their currency’s decimals', () => {
  expect(formatMoney(2, 'USD')).toBe('$2.00');
  expect(formatMoney(2, 'USD', { short: true })).toBe('$2');
  expect(formatMoney(2.5, 'USD', { short: true })).toBe('$2.50');
  expect(formatMoney(2000, 'JPY')).toBe('¥2,000');
  expect(formatPercent(3.13)).toBe('3.13%');
});

test('a day gains its year before it could be mistaken for this year’s', () => {
  const now = new Date(2027, 0, 6);
  expect(formatDay('2026-12-28', now)).toBe('28 Dec');
  expect(formatDay('2026-01-08', now)).toBe('8 Jan 2026');
});

test('times follow the device’s clock into another zone', () => {
  expect(formatClock('21:30')).toMatch(/^(9:30\sPM|21:30)$/i);

  // A formatter made before the journey would still read this instant as 7:05.
  const hours = jest.spyOn(Date.prototype, 'getHours').mockReturnValue(10);
  expect(formatMoment(new Date(2027, 0, 2, 7, 5).getTime())).toMatch(/^2 Jan.*, 10:05/);
  hours.mockRestore();
});

test('a distance drops its decimal from 10 km', () => {
  expect([0.44, 9.94, 9.96, 12.6].map(formatDistance)).toEqual([
    '0.4\u00a0km',
    '9.9\u00a0km',
    '10\u00a0km',
    '13\u00a0km',
  ]);
});
