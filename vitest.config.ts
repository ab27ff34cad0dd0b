import { defineConfig } from 'vitest/config';

// Code that needs no React Native: the server and the app's plain rules. Jest runs the rest.
export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    globalSetup: 'server/testing/real-data-notice.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    unstubEnvs: true,
    // No test runs the embedded database for long enough to repay optimising its WebAssembly.
    execArgv: ['--liftoff-only'],
    projects: [
      // The server mocks no module, so its test files can share what they load.
      { extends: true, test: { name: 'server', include: ['server/**/*.test.ts'], isolate: false } },
      { extends: true, test: { name: 'lib', include: ['lib/**/*.test.ts'] } },
    ],
  },
});
