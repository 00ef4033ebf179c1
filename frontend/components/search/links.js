import { router } from 'expo-router';

/** `name` is the text that was searched for in vain, if any. */
export const openAddRestaurant = (name) =>
  router.push({ pathname: '/add-restaurant', params: name ? { name } : {} });
