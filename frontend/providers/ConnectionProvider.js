import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { probeServer, watchConnection } from '../api/connection';

const isOnline = () => onlineManager.isOnline();

export function useConnection() {
  return { online: useSyncExternalStore(onlineManager.subscribe, isOnline), recheck: probeServer };
}

export default function ConnectionProvider({ children }) {
  useEffect(watchConnection, []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return children;
}
