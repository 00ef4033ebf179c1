import { QueryClientProvider } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient';
import { KeyboardProvider } from '../components/kit/keyboard';
import AccountProvider from './AccountProvider';
import AppearanceProvider from './AppearanceProvider';
import CompareSetProvider from './CompareSetProvider';
import ConnectionProvider from './ConnectionProvider';
import ReportQueueProvider from './ReportQueueProvider';

export default function AppProviders({ children }) {
  return (
    <AppearanceProvider>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ConnectionProvider>
            <AccountProvider>
              <ReportQueueProvider>
                <CompareSetProvider>{children}</CompareSetProvider>
              </ReportQueueProvider>
            </AccountProvider>
          </ConnectionProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </AppearanceProvider>
  );
}
