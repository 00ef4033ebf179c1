import { createLock } from './lock.js';

// Browser tabs share one storage. Web Locks span them, but exist only on HTTPS and localhost.
export const lock = navigator.locks
  ? (name, task) => navigator.locks.request(name, task)
  : createLock();

export function onChangeElsewhere(listener) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
