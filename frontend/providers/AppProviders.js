import { QueryClientProvider } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient';
import { KeyboardProvider } from '../components/kit/keyboard';
import AccountProvider from './AccountProvider';
import AppearanceProvider from './AppearanceProvider';
import ConnectionProvider from './ConnectionProvider';

export default function AppProviders({ children }) {
  return (
    <AppearanceProvider>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ConnectionProvider>
            <AccountProvider>{children}</AccountProvider>
          </ConnectionProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </AppearanceProvider>
  );
}
