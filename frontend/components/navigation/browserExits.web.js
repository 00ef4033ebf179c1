import { useEffect } from 'react';

/** While `active`, the browser asks before a reload, a closed tab or another site. */
export function useUnloadWarning(active) {
  useEffect(() => {
    if (!active) return undefined;
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [active]);
}

/** The browser's Back arrives as a reset, and has moved the address before it can be refused. */
export function undoBrowserBack(refusedAction) {
  if (refusedAction.type === 'RESET') window.history.forward();
}
