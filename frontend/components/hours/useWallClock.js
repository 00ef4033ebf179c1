import { wallClock } from '@fee-guide/rules';
import { useSyncExternalStore } from 'react';

const CHECK_EVERY_MS = 10_000;

function subscribe(onChange) {
  const timer = setInterval(onChange, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

const readClock = () => wallClock(Date.now());

/** The device's time, as '2027-01-09T23:30'. Renders again when the minute changes. */
export const useWallClock = () => useSyncExternalStore(subscribe, readClock);
