import { createRequire } from 'node:module';

import { expect, it, vi } from 'vitest';

const require = createRequire(import.meta.url);

function bundling(address: string, platform: string, dev: boolean): () => unknown {
  vi.stubEnv('EXPO_PUBLIC_API_URL', address);
  const path = require.resolve('../../metro.config.cjs');
  delete require.cache[path];
  return () =>
    require(path).resolver.resolveRequest(
      { dev, originModulePath: 'app/_layout.tsx', resolveRequest: () => 'found' },
      'react',
      platform,
    );
}

it.each(['ios', 'android'])('a release build for %s fails unless it has an https server', (platform) => {
  expect(bundling('', platform, false)).toThrow('Set EXPO_PUBLIC_API_URL');
  expect(bundling('http://localhost:8080', platform, false)).toThrow('Set EXPO_PUBLIC_API_URL');
  expect(bundling('https://forthway.example', platform, false)()).toBe('found');
});

it('the web build and a development build find their server by themselves', () => {
  expect([bundling('', 'web', false)(), bundling('', 'ios', true)()]).toEqual(['found', 'found']);
});
