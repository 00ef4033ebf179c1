import { useQuery } from '@tanstack/react-query';
import { client } from './client';
import { queryClient } from './queryClient';
import { storeRestaurant } from './restaurants';

const MY_CLAIMS = ['me', 'claims'];
const LARGEST_PAGE = 100;

async function fetchMyClaims({ signal }) {
  const claims = [];
  let page;
  do {
    const params = { cursor: page?.nextCursor, limit: LARGEST_PAGE };
    page = (await client.get('/me/claims', { params, signal })).data;
    claims.push(...page.items);
  } while (page.nextCursor);
  return { claims, user: page.user };
}

const myClaimsQuery = { queryKey: MY_CLAIMS, queryFn: fetchMyClaims };

/** Of a user's claims to one restaurant, only the newest says how things stand. */
const newestPerRestaurant = ({ claims }) =>
  claims.filter(
    (claim, index) => claims.findIndex((c) => c.restaurantId === claim.restaurantId) === index,
  );

/** The user's newest claim to each restaurant. */
export const useMyClaims = (options) =>
  useQuery({ ...myClaimsQuery, select: newestPerRestaurant, ...options });

/** The user as the server last gave them, which the claims' request brings along. */
export const useServerUser = () => useQuery(myClaimsQuery).data?.user;

export async function submitClaim(restaurantId, details) {
  const { data: claim } = await client.post(`/restaurants/${restaurantId}/claims`, details);
  await queryClient.cancelQueries({ queryKey: MY_CLAIMS });
  queryClient.setQueryData(MY_CLAIMS, (mine) => ({
    ...mine,
    claims: [claim, ...(mine?.claims ?? [])],
  }));
}

export async function publishOwnerDetails(restaurantId, details) {
  const { data } = await client.put(`/restaurants/${restaurantId}/owner-details`, details);
  storeRestaurant(data);
}
