import { randomUUID } from 'node:crypto';
import {
  apiVisitWindow,
  fieldErrors,
  REPORT_FIELDS,
  reportEffects,
  reportSchema,
  visitDateProblem,
} from '@fee-guide/rules';
import { insertFlag } from '../database/flags.js';
import { findReport, insertReport, reportsHoldingADay, updateReport } from '../database/reports.js';
import { isStale, toRestaurant } from '../database/restaurants.js';
import { conflict, forbidden, invalidInput, notFound } from '../errors.js';
import { readFacts, recomputeRestaurant } from './recompute.js';
import { actAs, lockExistingRestaurant, lockThroughRestaurant } from './transactions.js';

const idTaken = () => conflict('report_id_taken', 'Another report has that id.');

export const lockReport = (trx, id) => lockThroughRestaurant(trx, 'report', findReport, id);

/** Gives `{ report, restaurant, effects }`, and `created: false` for an id sent before. */
export const fileReport = ({ db, now }, user, restaurantId, { id: givenId, ...fields }) =>
  actAs(db, user, async (trx) => {
    const instant = now();
    const id = givenId ?? randomUUID();
    if (givenId && (await findReport(trx, id))) {
      return { created: false, ...(await replay(trx, user, id, instant)) };
    }

    await lockExistingRestaurant(trx, restaurantId);
    const earlier = await reportsHoldingADay(trx, user.id, restaurantId);
    checkVisitDate(fields.visitDate, earlier, instant);

    const filedAt = instant.toISOString();
    const report = await insertReport(trx, {
      ...fields,
      id,
      restaurantId,
      userId: user.id,
      createdAt: filedAt,
      updatedAt: filedAt,
    });
    if (!report) throw idTaken();
    if (earlier.some((other) => other.hiddenAt)) {
      await insertFlag(trx, { reportId: id, reason: 'hidden_before' }, instant);
    }
    return {
      created: true,
      ...outcomeOf(report, await recomputeRestaurant(trx, restaurantId, instant)),
    };
  });

/** With `revision`, the edit is refused if another came first, such as a retry that overtook it. */
export const editReport = ({ db, now }, user, id, { revision, ...changes }) =>
  actAs(db, user, async (trx) => {
    const instant = now();
    const stored = await lockOwnReport(trx, user, id);
    checkEditable(stored, revision);

    const fields = applyChanges(stored, changes);
    if (fields.visitDate !== stored.visitDate) {
      checkVisitDate(
        fields.visitDate,
        await reportsHoldingADay(trx, user.id, stored.restaurantId),
        instant,
      );
    }

    const report = await updateReport(trx, id, {
      ...fields,
      revision: stored.revision + 1,
      updatedAt: instant.toISOString(),
    });
    return outcomeOf(report, await recomputeRestaurant(trx, report.restaurantId, instant));
  });

export const deleteReport = ({ db, now }, user, id) =>
  actAs(db, user, async (trx) => {
    const { status, restaurantId } = await lockOwnReport(trx, user, id);
    if (status === 'deleted') return;

    const instant = now();
    await updateReport(trx, id, {
      status: 'deleted',
      note: null,
      otherLabel: null,
      updatedAt: instant.toISOString(),
    });
    await recomputeRestaurant(trx, restaurantId, instant);
  });

export const flagReport = ({ db, now }, user, id, { reason }) =>
  actAs(db, user, async (trx) => {
    const [report] = await lockReport(trx, id);
    if (report.status !== 'active') throw notFound('report');
    if (report.userId === user.id)
      throw forbidden('You cannot flag your own report.', 'own_report');
    if (!(await insertFlag(trx, { reportId: id, userId: user.id, reason }, now()))) {
      throw conflict('already_flagged', 'You have already flagged this report.');
    }
    return { reportId: id, reason };
  });

async function replay(trx, user, id, instant) {
  const [report, row] = await lockReport(trx, id);
  if (report.userId !== user.id) throw idTaken();
  if (isStale(row, instant))
    return outcomeOf(report, await recomputeRestaurant(trx, row.id, instant));
  return outcomeOf(report, { row, facts: await readFacts(trx, row, instant) });
}

const outcomeOf = (report, { row, facts }) => ({
  report,
  restaurant: toRestaurant(row),
  effects: reportEffects(facts, report.id),
});

async function lockOwnReport(trx, user, id) {
  const [report] = await lockReport(trx, id);
  if (report.userId !== user.id) throw forbidden('Only its author may change a report.');
  return report;
}

function checkEditable(report, revision) {
  if (report.status === 'deleted') throw notFound('report');
  if (report.status === 'hidden')
    throw conflict('report_hidden', 'A hidden report cannot be edited.');
  if (revision !== undefined && revision !== report.revision) {
    throw conflict('report_changed', 'The report has changed since that revision.', { report });
  }
}

function applyChanges(stored, changes) {
  const merged = REPORT_FIELDS.map((field) => [
    field,
    changes[field] === undefined ? stored[field] : changes[field],
  ]);
  const { data, error } = reportSchema.safeParse(Object.fromEntries(merged));
  if (error) throw invalidInput(fieldErrors(error));
  return data;
}

// The index `reports_one_a_day` holds this rule too; the check is here to name the other report.
function checkVisitDate(visitDate, earlierReports, instant) {
  const problem = visitDateProblem(visitDate, apiVisitWindow(instant));
  if (problem) throw invalidInput({ visitDate: problem });

  const report = earlierReports.find((other) => other.visitDate === visitDate);
  if (!report) return;
  const fields = { visitDate: 'already_reported' };
  if (report.hiddenAt) {
    throw conflict('report_hidden', 'A moderator hid your report of that day.', { fields });
  }
  throw conflict('already_reported', 'You have already reported that day.', {
    fields,
    reportId: report.id,
    report,
  });
}
