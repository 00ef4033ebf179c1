import { daysBetween, utcDate } from '@fee-guide/rules';
import { clearFlags, countOpenFlags } from '../../database/flags.js';
import { pageOfReportsToModerate, updateReport } from '../../database/reports.js';
import { forbidden, notFound } from '../../errors.js';
import { toPage } from '../paging.js';
import { recomputeRestaurant } from '../recompute.js';
import { lockReport } from '../reports.js';
import { actAs } from '../transactions.js';

const queueKey = (report) => [report.status, report.createdAt, report.id];

export async function listQueuedReports({ db, now }, page, moderator) {
  const today = utcDate(now());
  const reports = await pageOfReportsToModerate(db, page);
  const flags = await countOpenFlags(
    db,
    reports.map((report) => report.id),
  );
  return toPage(reports, page.limit, queueKey, (report) => ({
    ...report,
    reasons: flags.filter((flag) => flag.reportId === report.id),
    authorAccountDays: daysBetween(utcDate(new Date(report.authorCreatedAt)), today),
    own: report.userId === moderator.id,
  }));
}

export const hideReport = (context, moderator, id) =>
  ruleOn(context, moderator, id, (trx, report, instant) => {
    if (report.status === 'deleted') throw notFound('report');
    return updateReport(trx, id, { status: 'hidden', hiddenAt: instant.toISOString() });
  });

export const restoreReport = (context, moderator, id) =>
  ruleOn(context, moderator, id, async (trx, report, instant) => {
    await clearFlags(trx, id, instant);
    return updateReport(trx, id, {
      status: report.status === 'deleted' ? 'deleted' : 'active',
      hiddenAt: null,
      restoredAt: instant.toISOString(),
    });
  });

const ruleOn = ({ db, now }, moderator, id, rule) =>
  actAs(db, moderator, async (trx) => {
    const [report] = await lockReport(trx, id);
    if (report.userId === moderator.id)
      throw forbidden('Nobody rules on their own report.', 'own_report');

    const instant = now();
    const ruled = await rule(trx, report, instant);
    await recomputeRestaurant(trx, report.restaurantId, instant);
    return ruled;
  });
