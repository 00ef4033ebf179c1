import { Redirect, useLocalSearchParams, usePathname, useSegments } from 'expo-router';
import { useAccount } from '../../providers/AccountProvider';

function useOwnHref() {
  const pathname = usePathname();
  const segments = useSegments();
  const query = Object.entries(useLocalSearchParams()).filter(
    ([name]) => !segments.includes(`[${name}]`),
  );
  return query.length > 0 ? `${pathname}?${new URLSearchParams(query)}` : pathname;
}

/** Sends a guest to sign in, and back to this screen afterwards. */
export default function RequireAccount({ children }) {
  const { user } = useAccount();
  const next = useOwnHref();
  return user ? children : <Redirect href={{ pathname: '/sign-in', params: { next } }} />;
}
