import { reportStanding, utcDate } from '@fee-guide/rules';
import { pageOfPublicReports, pageOfReportsBy } from '../database/reports.js';
import { restaurantExists } from '../database/restaurants.js';
import { notFound } from '../errors.js';
import { toPage } from './paging.js';

const visitKey = (report) => [report.visitDate, report.id];

export async function listPublicReports({ db }, restaurantId, page) {
  const reports = await pageOfPublicReports(db, restaurantId, page);
  if (reports.length === 0 && !(await restaurantExists(db, restaurantId)))
    throw notFound('restaurant');
  return toPage(reports, page.limit, visitKey);
}

export async function listOwnReports({ db, now }, user, page) {
  const today = utcDate(now());
  const reports = await pageOfReportsBy(db, user.id, page);
  return toPage(reports, page.limit, visitKey, (report) => ({
    ...report,
    standing: reportStanding(report, {
      ownListing: report.restaurant.claimedBy === user.id,
      today,
    }),
  }));
}
