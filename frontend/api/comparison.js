import { useQuery } from '@tanstack/react-query';
import { client } from './client';
import { queryClient } from './queryClient';
import { saveSearchRows, useSavedRestaurants } from './restaurants';

const comparisonQuery = (ids) => ({
  queryKey: ['comparison', ids],
  async queryFn({ signal }) {
    const { data } = await client.get('/comparison', { params: { ids: ids.join() }, signal });
    saveSearchRows(data.items);
    return data.items;
  },
});

/** Fetches the restaurants ahead of the Compare tab, so that it opens offline too. */
export const prefetchComparison = (ids) => queryClient.prefetchQuery(comparisonQuery(ids));

/**
 * The newest copy of each restaurant, from the server or the device, in the order of `ids`.
 * `goneIds` are those that the server no longer has.
 */
export function useComparison(ids, { enabled }) {
  const query = useQuery({ ...comparisonQuery(ids), enabled: enabled && ids.length > 0 });
  const saved = useSavedRestaurants();

  const fetched = (query.data ?? []).map((each) => ({ ...each, fetchedAt: query.dataUpdatedAt }));
  const newestFirst = [...fetched, ...saved].sort((a, b) => b.fetchedAt - a.fetchedAt);
  const restaurants = ids.flatMap((id) => newestFirst.find((copy) => copy.id === id) ?? []);
  const goneIds = query.data ? ids.filter((id) => !fetched.some((copy) => copy.id === id)) : [];

  return { query, restaurants, goneIds };
}
