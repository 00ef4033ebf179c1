import { useRoute } from '@react-navigation/native';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useAccount } from '../../providers/AccountProvider';

const PATH_IN_APP = /^\/(?!\/)[\w\-/?=&%.+*]*$/;

/** Anyone can write a link with `?next=`, so only a path of this app is followed. */
export const safeNext = (next) =>
  typeof next === 'string' && PATH_IN_APP.test(next) ? next : '/account';

/**
 * Leaves for the `next` screen as soon as someone is signed in. Returns the function that swaps
 * this screen for another way of signing in, with the same destination.
 */
export default function useReturnAfterSignIn() {
  const signedIn = Boolean(useAccount().user);
  // `useLocalSearchParams` would decode the destination's own query a second time.
  const next = safeNext(useRoute().params?.next);

  useFocusEffect(
    useCallback(() => {
      if (signedIn) router.dismissTo(next);
    }, [signedIn, next]),
  );

  return (pathname) => router.replace({ pathname, params: { next } });
}
