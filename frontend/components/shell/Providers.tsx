import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureRoot } from '@/components/ui/GestureRoot';
import { ServicesContext, type Services } from '@/services/context';
import { queryClient } from '@/services/query-client';
import { ThemeProvider } from '@/theme/ThemeProvider';

const fill = { flex: 1 };

export function Providers({ services, children }: { services: Services; children: ReactNode }) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          <GestureRoot style={fill}>{children}</GestureRoot>
        </ThemeProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
