import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/store/query-client';
import { ErrorBoundary } from './frame/ErrorBoundary';
import { Themed } from './frame/Themed';
import { SessionGate } from './session/SessionGate';

export function App(): ReactElement {
  return (
    <SafeAreaProvider>
      <Themed>
        <QueryClientProvider client={queryClient}>
          <ErrorBoundary>
            <SessionGate />
          </ErrorBoundary>
        </QueryClientProvider>
      </Themed>
    </SafeAreaProvider>
  );
}
