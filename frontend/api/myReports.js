import { reportStanding, utcDate } from '@fee-guide/rules';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { z } from 'zod';
import { deviceRecord, userFolder } from '../storage';
import { client } from './client';
import { allItems } from './pagedList';
import { queryClient } from './queryClient';

const MAX_SAVED_REPORTS = 100;

const listKey = (userId) => ['me', 'reports', userId];
const savedKey = (userId) => ['me', 'savedReports', userId];

const reportSchema = z.looseObject({
  id: z.string(),
  visitDate: z.string(),
  restaurant: z.object({ id: z.string(), name: z.string(), currency: z.string() }),
});

const savedRecord = (userId) =>
  deviceRecord({
    name: `${userFolder(userId)}reports`,
    version: 1,
    schema: z.object({ reports: z.array(reportSchema), fetchedAt: z.number() }),
    fallback: null,
  });

async function changeSaved(userId, change) {
  const saved = await savedRecord(userId)
    .update((before) => ({
      reports: change(before?.reports ?? []).slice(0, MAX_SAVED_REPORTS),
      fetchedAt: Date.now(),
    }))
    .catch(() => null);
  if (saved) queryClient.setQueryData(savedKey(userId), saved);
}

export const dropSavedReports = (userId) =>
  savedRecord(userId)
    .clear()
    .catch(() => {});

/** The user's reports that the server holds. Until it answers, `data` is the device's copy. */
export function useMyReports(userId, { enabled = true } = {}) {
  const query = useInfiniteQuery({
    enabled,
    queryKey: listKey(userId),
    async queryFn({ pageParam: cursor, signal }) {
      const params = { cursor, limit: MAX_SAVED_REPORTS };
      const { data } = await client.get('/me/reports', { params, signal });
      if (!cursor) changeSaved(userId, () => data.items);
      return data;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const saved = useQuery({
    enabled: Boolean(userId),
    queryKey: savedKey(userId),
    queryFn: savedRecord(userId).read,
    networkMode: 'always',
    staleTime: Infinity,
  }).data;

  const fetched = useMemo(() => query.data && allItems(query.data), [query.data]);
  return {
    ...query,
    data: fetched ?? saved?.reports,
    dataUpdatedAt: fetched ? query.dataUpdatedAt : saved?.fetchedAt,
  };
}

/** What this device has of the user's reports, with no request. */
export async function readKnownReports(userId) {
  const list = queryClient.getQueryData(listKey(userId));
  return list ? allItems(list) : ((await savedRecord(userId).read())?.reports ?? []);
}

/** Takes one report out of the list and puts `replacements` in, with no request. */
function replaceMyReport(userId, id, replacements) {
  const queryKey = listKey(userId);
  const without = (reports) => reports.filter((report) => report.id !== id);

  queryClient.setQueryData(queryKey, (list) => {
    const pages = list?.pages.map((page, index) => ({
      ...page,
      items: [...(index === 0 ? replacements : []), ...without(page.items)],
    }));
    return list && { ...list, pages };
  });
  changeSaved(userId, (reports) => [...replacements, ...without(reports)]);

  // An answer that is still on its way may have been read before this change.
  if (queryClient.isFetching({ queryKey })) {
    queryClient.cancelQueries({ queryKey }).then(() => queryClient.refetchQueries({ queryKey }));
  }
}

export const removeMyReport = (userId, id) => replaceMyReport(userId, id, []);

/** Takes the reply to a POST or PATCH. */
export function storeMyReport(userId, { report, restaurant: { id, name, currency }, effects }) {
  if (report.status === 'deleted') return removeMyReport(userId, report.id);
  const ownListing = effects.some(({ effect }) => effect === 'own_listing');
  const standing = reportStanding(report, { ownListing, today: utcDate(new Date()) });
  replaceMyReport(userId, report.id, [{ ...report, restaurant: { id, name, currency }, standing }]);
}

/** Adds a report that a refusal named to the list, and gives its latest known revision. */
export async function learnOfMyReport(userId, report, restaurant) {
  const known = (await readKnownReports(userId)).find(({ id }) => id === report.id);
  if (known && known.revision >= report.revision) return known;

  storeMyReport(userId, { report, restaurant, effects: [] });
  return report;
}

export const reloadMyReports = (userId) =>
  queryClient.invalidateQueries({ queryKey: listKey(userId) });

export const refreshMyReportsIfStale = (userId) =>
  queryClient.refetchQueries({ queryKey: listKey(userId), stale: true }, { cancelRefetch: false });
