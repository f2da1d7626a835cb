import { QueryClientProvider } from '@tanstack/react-query';

import { DeviceContext } from '@/contexts/DeviceContext';
import { queryClient } from '@/services/queryClient';

import { deviceServices } from '../device';

/** The `wrapper` for rendering one hook or component of the data layer without the whole app. */
export function DataProviders({ children }) {
  return (
    <DeviceContext value={deviceServices}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DeviceContext>
  );
}
