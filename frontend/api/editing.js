import { useQuery } from '@tanstack/react-query';
import { client } from './client';

/**
 * A restaurant for a form to start from, read once as the form opens. A cached copy won't do:
 * saving it would undo whatever has changed since.
 */
export const useRestaurantToEdit = (id) =>
  useQuery({
    queryKey: ['restaurantToEdit', id],
    queryFn: async ({ signal }) =>
      (await client.get(`/restaurants/${encodeURIComponent(id)}`, { signal })).data,
    staleTime: Infinity,
    gcTime: 0,
  });
