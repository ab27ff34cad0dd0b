// `npm test`: the server and the rules, the phone code for iOS and Android, then the web app in a browser.
import { findBrowser } from './find-browser.mjs';
import { installIfStale, run } from './run.mjs';

installIfStale();
run('npx vitest run');
run('npx jest');

if (findBrowser()) {
  run('node scripts/set-up.mjs');
  run('npx playwright test');
} else {
  console.log('\nSkipped the browser tests (e2e/*.spec.ts), since no browser was found.');
  console.log('Install Chromium or Chrome (on Debian: apt install chromium), or set CHROMIUM_PATH to one.');
  if (process.env.CI) process.exit(1);
}
