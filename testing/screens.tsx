import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';
import type { ComponentType } from 'react';

import { queryClient } from '@/providers/server/query-client';

/** Some of the app's routes, in a stack of their own. Timers are fake from here on. */
export function renderScreens(routes: Record<string, ComponentType>): void {
  renderRouter({
    _layout: () => (
      <QueryClientProvider client={queryClient}>
        <Stack />
      </QueryClientProvider>
    ),
    ...routes,
  });
}

export function pass(ms: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}
