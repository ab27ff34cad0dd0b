// Whatever needs React Native runs here, once as each phone. Vitest runs the rest.
function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['components', 'providers', 'testing'].map((folder) => `<rootDir>/${folder}`),
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/testing/jest-setup.tsx'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: preset.transformIgnorePatterns,
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000, maxWorkers: '100%' };
