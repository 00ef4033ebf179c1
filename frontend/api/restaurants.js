import { useQuery } from '@tanstack/react-query';
import { client } from './client';
import { queryClient } from './queryClient';
import { dropSavedRestaurant, readSavedRestaurants, saveRestaurants } from './savedRestaurants';

const SAVED_KEY = ['savedRestaurants'];
const SEARCHES = { queryKey: ['search'] };
const NONE_SAVED = [];

/** The copies are a convenience: a device that cannot store them still shows what it fetched. */
async function showOnceStored(storing) {
  const saved = await storing.catch(() => null);
  if (saved) queryClient.setQueryData(SAVED_KEY, saved);
}

/** Keeps the rows of a search on the device, to be viewed and reported offline. */
export function saveSearchRows(rows) {
  showOnceStored(saveRestaurants(rows, Date.now()));
}

/** The device's copy of a restaurant and its search rows follow the newest answer. */
function updateCopies(restaurant) {
  showOnceStored(saveRestaurants([restaurant], Date.now()));

  const updateRow = (row) =>
    row.id === restaurant.id ? { ...row, ...restaurant, distanceKm: row.distanceKm } : row;
  for (const search of queryClient.getQueryCache().findAll(SEARCHES)) {
    const { data } = search.state;
    const pages = data?.pages.map((page) => ({ ...page, items: page.items.map(updateRow) }));
    // `setQueryData` would make the whole search count as freshly fetched.
    if (pages) search.setState({ data: { ...data, pages } });
  }
}

const restaurantQuery = (id) => ({
  queryKey: ['restaurant', id],
  async queryFn({ signal }) {
    try {
      const { data } = await client.get(`/restaurants/${encodeURIComponent(id)}`, { signal });
      updateCopies(data);
      return data;
    } catch (error) {
      if (error.code === 'not_found') await showOnceStored(dropSavedRestaurant(id));
      throw error;
    }
  },
});

/** The restaurants on the device, each with its `fetchedAt`, the last seen first. */
export function useSavedRestaurants() {
  const { data } = useQuery({
    queryKey: SAVED_KEY,
    queryFn: () => readSavedRestaurants(),
    networkMode: 'always',
    staleTime: Infinity,
  });
  return data ?? NONE_SAVED;
}

/**
 * Until the server answers, `data` is the device's copy if there is one.
 * The copy of a restaurant seen only as a search row has no `evidence`.
 */
export function useRestaurant(id) {
  const query = useQuery(restaurantQuery(id));
  const saved = useSavedRestaurants().find((copy) => copy.id === id);

  if (query.data || !saved) return query;
  return { ...query, data: saved, dataUpdatedAt: saved.fetchedAt };
}

/** Shows a restaurant from a reply on every screen, with no further request. */
export function storeRestaurant(restaurant) {
  const { queryKey } = restaurantQuery(restaurant.id);
  // An answer that is still on its way was read before this change.
  queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, restaurant);
  updateCopies(restaurant);
  // The order and the filters may no longer hold; Search fetches again when it is next shown.
  queryClient.invalidateQueries({ ...SEARCHES, refetchType: 'none' });
}

/** For a change whose reply does not carry the restaurant. */
export async function reloadRestaurant(id) {
  const query = restaurantQuery(id);
  await queryClient.cancelQueries({ queryKey: query.queryKey });
  await queryClient.invalidateQueries({ queryKey: query.queryKey, refetchType: 'none' });
  await queryClient.fetchQuery(query).then(storeRestaurant, () => {});
}
