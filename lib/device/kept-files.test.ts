import { expect, it, vi } from 'vitest';

// Never rewrite this file: travellers' phones hold its like. It has one of each file, by name, in the shape of 0.1.0.
import released from './fixtures/files-v1.json';
import { checkoutFile, profileFile, recentPlacesFile, savedPlacesFile, serviceFile } from './kept-files';

vi.mock('./files', () => ({ readFile: (name) => JSON.stringify(released[name]) }));

it.each([
  ['service', serviceFile],
  ['profile', profileFile],
  ['places', savedPlacesFile],
  ['recent-places', recentPlacesFile],
  ['checkout', checkoutFile],
])('opens the first release’s %s whole', (name, file) => {
  expect(file.read()).toMatchObject(released[name]);
});
