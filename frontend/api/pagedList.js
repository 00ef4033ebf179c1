import { useInfiniteQuery } from '@tanstack/react-query';
import { client } from './client';

export const allItems = ({ pages }) => pages.flatMap((page) => page.items);

/** A list of the API, read afresh each time it is opened. `data` is the items of every page so far. */
export const usePagedList = (queryKey, path, params) =>
  useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await client.get(path, { params: { ...params, cursor }, signal })).data,
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
    staleTime: 0,
    gcTime: 0,
  });
