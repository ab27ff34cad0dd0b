import { defineConfig } from 'vitest/config';

// Code that needs no React Native: the server and the app's plain rules. Jest runs the rest.
export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['server/**/*.test.ts', 'lib/**/*.test.ts'],
    globalSetup: 'server/testing/real-data-notice.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
