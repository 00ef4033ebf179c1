import { client } from './client';
import { usePagedList } from './pagedList';
import { queryClient } from './queryClient';
import { reloadRestaurant, storeRestaurant } from './restaurants';

const refreshQueues = () => queryClient.invalidateQueries({ queryKey: ['moderation'] });

/** `subject` is claims, reports or restaurants. */
export const useModerationQueue = ({ subject, status }) =>
  usePagedList(['moderation', subject, status], `/moderation/${subject}`, { status });

/** Approves or rejects one of the 'claims', or hides or restores one of the 'reports'. */
export async function ruleOn(subject, { id, restaurantId }, ruling) {
  try {
    await client.post(`/moderation/${subject}/${id}/${ruling}`);
  } catch (error) {
    // Another moderator may have ruled first.
    refreshQueues();
    throw error;
  }
  await Promise.all([reloadRestaurant(restaurantId), refreshQueues()]);
}

export async function changeListing(id, changes) {
  const { data } = await client.patch(`/moderation/restaurants/${id}`, changes);
  storeRestaurant(data);
  await refreshQueues();
}
