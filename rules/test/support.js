import { addDays, assessRestaurant, feeOf } from '../index.js';

export const TODAY = '2027-01-06';

export const daysAgo = (days) => addDays(TODAY, -days);

let made = 0;

/** A report by a new diner with an old account, filed on the day of the visit. */
export function report(fields, age = 0) {
  made += 1;
  return {
    id: `report-${made}`,
    userId: `diner-${made}`,
    status: 'active',
    visitDate: daysAgo(age),
    filedOn: daysAgo(age),
    accountCreatedOn: '2020-01-01',
    ...fields,
  };
}

export const service = (value, age = 0, fields = {}) =>
  report({ serviceChargePct: value, ...fields }, age);

export const range = (from, to) => Array.from({ length: to - from + 1 }, (_, i) => from + i);

export const assess = (reports, rest) => assessRestaurant({ reports, today: TODAY, ...rest });

/** A fee as the docs write it: '4.15 ×2', or 'none'. */
export function outcome(reports, { type = 'service_charge', ...rest } = {}) {
  const fee = feeOf(assess(reports, rest).fees, type);
  return fee ? `${fee.value} ×${fee.reportCount}` : 'none';
}

export const ownerFee = (type, value, rest) => ({ type, value, ...rest });
