import {
  deviceVisitWindow,
  fieldErrors,
  parseAmount,
  percentOfSubtotal,
  reportSchema,
  sumAmounts,
  visitDateProblem,
} from '@fee-guide/rules';
import { z } from 'zod';

import { FEE_ROWS, rowFor } from './feeRows';

const ROW_FIELDS = Object.keys(FEE_ROWS);

const eachRow = (valueOf) => Object.fromEntries(ROW_FIELDS.map((field) => [field, valueOf(field)]));

const rowSchema = z.object({
  on: z.boolean(),
  typed: z.boolean(),
  parts: z.array(z.string()).min(1),
  subtotal: z.string().nullable(),
  paidCash: z.boolean(),
});

/** What the form holds: text as it was typed, valid or not. */
export const formValuesSchema = z.object({
  ...eachRow(() => rowSchema),
  visitDate: z.string(),
  serviceKind: z.string().nullable(),
  replacesTip: z.boolean().nullable(),
  removable: z.boolean().nullable(),
  otherLabel: z.string(),
  largePartyMin: z.string(),
  note: z.string(),
});

export const formValuesOf = (report) => ({
  ...eachRow((field) => rowFor(field, report[field] ?? null)),
  visitDate: report.visitDate,
  serviceKind: report.serviceKind ?? null,
  replacesTip: report.replacesTip ?? null,
  removable: report.removable ?? null,
  otherLabel: report.otherLabel ?? '',
  largePartyMin: String(report.largePartyMin ?? ''),
  note: report.note ?? '',
});

const isAnswered = (value) =>
  value !== null && value !== '' && (value.on !== false || value.paidCash);

/** The `values` of one form, overruled wherever another's `answers` say something. */
export const withAnswers = (values, answers) => ({
  ...values,
  ...Object.fromEntries(Object.entries(answers).filter(([, value]) => isAnswered(value))),
  visitDate: values.visitDate,
});

/** `2027-1-5` as `2027-01-05`, or null for what is not a day of the calendar. */
export function readDate(typed) {
  const padded = typed.replace(/-(\d)(?!\d)/g, '-0$1');
  return z.iso.date().safeParse(padded).data ?? null;
}

/** A row's amount as `{ value }`, or `{ errors }` by their path within the row. */
export function readRow(field, row, currency) {
  if (!row.on) return { value: null };

  const fromReceipt = row.subtotal !== null;
  const unit = fromReceipt || FEE_ROWS[field].mode === 'flat' ? { currency } : {};
  const parts = row.parts.map((text) => parseAmount(text, unit));
  const subtotal = parseAmount(row.subtotal, { currency });

  const errors = {};
  parts.forEach(({ error }, index) => {
    if (error) errors[`parts.${index}`] = error;
  });
  if (parts.every(({ value }) => value === null)) errors['parts.0'] = 'amount_missing';
  if (fromReceipt && !(subtotal.value > 0)) errors.subtotal = subtotal.error ?? 'subtotal_missing';
  if (Object.keys(errors).length > 0) return { errors };

  const sum = sumAmounts(parts.map(({ value }) => value ?? 0));
  return { value: fromReceipt ? percentOfSubtotal(sum, subtotal.value) : sum };
}

/** Gives the `report` that the form describes, or `errors` with every problem by its path. */
export function readForm(values, { currency, today, savedDate }) {
  const rows = eachRow((field) => readRow(field, values[field], currency));
  const visitDate = readDate(values.visitDate) ?? values.visitDate;
  const asksPartySize = rows.largePartyPct.value > 0 && values.largePartyMin.trim() !== '';

  const parsed = reportSchema.safeParse({
    ...values,
    ...eachRow((field) => rows[field].value ?? null),
    visitDate,
    otherLabel: rows.otherAmount.value > 0 ? values.otherLabel : null,
    largePartyMin: asksPartySize ? Number(values.largePartyMin) : null,
  });

  const errors = parsed.success ? {} : fieldErrors(parsed.error);
  for (const field of ROW_FIELDS) {
    for (const [path, code] of Object.entries(rows[field].errors ?? {})) {
      errors[`${field}.${path}`] = code;
      delete errors.fees;
    }
  }
  const dateProblem = visitDateProblem(visitDate, deviceVisitWindow(today));
  if (dateProblem && visitDate !== savedDate) errors.visitDate ??= dateProblem;

  return Object.keys(errors).length > 0 ? { errors } : { report: parsed.data };
}

/** `readForm` as a schema for react-hook-form. `getContext` is asked anew, as midnight may pass. */
export const reportFormSchema = (getContext) =>
  formValuesSchema.transform((values, context) => {
    const { report, errors = {} } = readForm(values, getContext());
    for (const [path, message] of Object.entries(errors)) {
      context.addIssue({ code: 'custom', path: path.split('.'), message });
    }
    return report;
  });
