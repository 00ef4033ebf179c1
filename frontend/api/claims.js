import { useQuery } from '@tanstack/react-query';
import { client } from './client';
import { queryClient } from './queryClient';
import { storeRestaurant } from './restaurants';

const MY_CLAIMS = ['me', 'claims'];
const LARGEST_PAGE = 100;

async function fetchMyClaims({ signal }) {
  const claims = [];
  let cursor;
  do {
    const params = { cursor, limit: LARGEST_PAGE };
    const { data } = await client.get('/me/claims', { params, signal });
    claims.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return claims;
}

/** Of a user's claims to one restaurant, only the newest says how things stand. */
const newestPerRestaurant = (claims) =>
  claims.filter(
    (claim, index) => claims.findIndex((c) => c.restaurantId === claim.restaurantId) === index,
  );

/** The user's newest claim to each restaurant. A moderator may have ruled since the last look. */
export const useMyClaims = () =>
  useQuery({
    queryKey: MY_CLAIMS,
    queryFn: fetchMyClaims,
    select: newestPerRestaurant,
    staleTime: 0,
  });

export async function submitClaim(restaurantId, details) {
  const { data: claim } = await client.post(`/restaurants/${restaurantId}/claims`, details);
  await queryClient.cancelQueries({ queryKey: MY_CLAIMS });
  queryClient.setQueryData(MY_CLAIMS, (claims = []) => [claim, ...claims]);
}

export async function publishOwnerDetails(restaurantId, details) {
  const { data } = await client.put(`/restaurants/${restaurantId}/owner-details`, details);
  storeRestaurant(data);
}
