const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const ROOTS = ['components', 'providers', 'testing'];

function filesWithout(text, folder, name) {
  return readdirSync(join(__dirname, folder), { recursive: true, encoding: 'utf8' })
    .filter((file) => name.test(file) && !text.test(readFileSync(join(__dirname, folder, file), 'utf8')))
    .map((file) => `/${folder}/${file}$`);
}

/** Plain CommonJS as published, on which Babel would spend a third of its time. */
const COMPILED = [
  ...filesWithout(/process\.env\.EXPO_|jest\.mock/, 'node_modules/expo-router/build', /\.js$/),
  '/node_modules/expo/virtual/streams.js$',
  '/node_modules/react-native/Libraries/Renderer/implementations/',
];

function project(platform, skipped) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ROOTS.map((folder) => `<rootDir>/${folder}`),
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: skipped,
    setupFilesAfterEnv: ['<rootDir>/testing/jest-setup.tsx'],
    // Given a faked immediate to clear, as by an animation that outlasts the fakes, Node loses count and stops running them.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    // @noble is published as ES modules alone.
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns.map((pattern) => pattern.replace('|expo|', '|expo|@noble|')),
      ...COMPILED,
    ],
  };
}

// Whatever needs React Native runs here, as an iPhone. A test file that names `Platform` also runs as Android.
const alikeOnBoth = ROOTS.flatMap((folder) => filesWithout(/\bPlatform\b/, folder, /\.test\.tsx?$/));

module.exports = { projects: [project('ios', []), project('android', alikeOnBoth)], testTimeout: 120_000 };
