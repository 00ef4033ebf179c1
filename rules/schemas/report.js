import { z } from 'zod';

import { FEE_TYPES, SERVICE_DETAILS, SERVICE_KINDS } from '../feeTypes.js';
import { LIMITS } from '../limits.js';
import { flatAmount, largePartyMin, optionalText, orRequired, percent, refuse } from './parts.js';

export const FLAG_REASONS = ['wrong_amount', 'wrong_restaurant', 'abusive', 'other'];

// An amount is null where the diner did not notice, and 0 where it was not on the bill.
const reportFields = z.object({
  visitDate: z.iso.date(orRequired('invalid_date')),
  serviceChargePct: percent.nullish(),
  serviceKind: z.enum(SERVICE_KINDS, 'invalid').nullish(),
  replacesTip: z.boolean('invalid').nullish(),
  removable: z.boolean('invalid').nullish(),
  cardSurchargePct: percent.nullish(),
  tipLowPct: percent.nullish(),
  tipHighPct: percent.nullish(),
  otherLabel: optionalText(LIMITS.label),
  otherAmount: flatAmount.nullish(),
  largePartyPct: percent.nullish(),
  largePartyMin: largePartyMin.nullish(),
  corkageAmount: flatAmount.nullish(),
  note: optionalText(LIMITS.note),
});

export const REPORT_FIELDS = Object.keys(reportFields.shape);

const isGiven = (value) => (value ?? null) !== null;

function checkAcrossFields(report, context) {
  if (!FEE_TYPES.some(({ field }) => isGiven(report[field]))) {
    refuse(context, ['fees'], 'no_amount');
  }
  if (isGiven(report.tipHighPct) && report.tipLowPct > report.tipHighPct) {
    refuse(context, ['tipLowPct'], 'tip_order');
  }
  if (report.largePartyPct > 0 && !isGiven(report.largePartyMin)) {
    refuse(context, ['largePartyMin'], 'required');
  }
}

/** Gives every field a value, and drops the details of a charge that is not there. */
function complete(report) {
  const orphans = [
    ...(report.serviceChargePct > 0 ? [] : SERVICE_DETAILS),
    ...(report.largePartyPct > 0 ? [] : ['largePartyMin']),
  ];
  const valueOf = (field) => (orphans.includes(field) ? null : (report[field] ?? null));
  return { ...report, ...Object.fromEntries(REPORT_FIELDS.map((f) => [f, valueOf(f)])) };
}

const wholeReport = (fields) => fields.superRefine(checkAcrossFields).transform(complete);

/** Whether the visit date is allowed depends on the clock: see `visitDateProblem`. */
export const reportSchema = wholeReport(reportFields);

export const newReportSchema = wholeReport(
  reportFields.extend({ id: z.guid('invalid').toLowerCase().optional() }),
);

/** An edit. Merge it into the stored report, and check the result with `reportSchema`. */
export const reportChangesSchema = reportFields.partial();

export const flagSchema = z.object({ reason: z.enum(FLAG_REASONS, orRequired('invalid')) });
