import { wallClock } from '@fee-guide/rules';
import { useInfiniteQuery } from '@tanstack/react-query';
import { client } from './client';
import { queryClient } from './queryClient';
import { saveSearchRows, storeRestaurant } from './restaurants';

async function fetchPage({ queryKey: [, search], pageParam, signal }) {
  const { q, shields, openNow, noServiceCharge, noCardSurcharge, ...area } = search;
  // Every page of one list is asked for at the same minute, so that none skips or repeats a row.
  const openAt = pageParam?.openAt ?? (openNow ? wallClock(new Date()) : undefined);
  const params = {
    ...area,
    q: q || undefined,
    shields: shields.join(',') || undefined,
    noServiceCharge: noServiceCharge || undefined,
    noCardSurcharge: noCardSurcharge || undefined,
    openAt,
    cursor: pageParam?.cursor,
  };

  const { data } = await client.get('/restaurants', { params, signal });
  saveSearchRows(data.items);
  return { ...data, openAt };
}

// A score that changes between two pages can bring a restaurant round again.
const distinctRows = ({ pages }) => [
  ...new Map(pages.flatMap(({ items }) => items).map((row) => [row.id, row])).values(),
];

/** Each search has its own key, so a slow answer can only ever fill the search that asked for it. */
export function useRestaurantSearch(search) {
  const queryKey = ['search', search];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: fetchPage,
    initialPageParam: null,
    getNextPageParam: ({ nextCursor, openAt }) =>
      nextCursor ? { cursor: nextCursor, openAt } : null,
    select: distinctRows,
  });

  function restart() {
    queryClient.setQueryData(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: [null] },
    );
    return query.refetch();
  }

  return { query, restart };
}

export function refetchStaleSearch() {
  return queryClient.refetchQueries(
    { queryKey: ['search'], type: 'active', stale: true },
    { cancelRefetch: false },
  );
}

export async function addRestaurant(listing) {
  const { data: restaurant } = await client.post('/restaurants', listing);
  storeRestaurant(restaurant);
  return restaurant;
}
