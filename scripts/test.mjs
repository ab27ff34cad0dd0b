// `npm test`: the server and the rules, and beside them the phone code and then the web app in a browser.
import { exec } from 'node:child_process';

import { findBrowser } from './find-browser.mjs';
import { installIfStale } from './run.mjs';

/**
 * Runs command lines in turn until one fails. Each one's output is shown whole, when it ends.
 * @param {string[]} commands
 * @returns {Promise<void>}
 */
async function runInTurn(commands) {
  for (const command of commands) {
    console.log(`Started: ${command}`);
    const failure = await new Promise((done) =>
      exec(command, { maxBuffer: Infinity }, (error, stdout, stderr) => {
        const outcome = `${error ? 'FAILED' : 'Passed'} at ${Math.round(process.uptime())} s`;
        console.log(`\n${stderr}${stdout}${outcome}: ${command}`);
        done(error);
      }),
    );
    if (failure) return void (process.exitCode = 1);
  }
}

installIfStale();
const browser = findBrowser();
await Promise.all([
  runInTurn(['npx vitest run --maxWorkers 50%']),
  runInTurn(['npx jest --maxWorkers 50%', ...(browser ? ['node scripts/set-up.mjs', 'npx playwright test'] : [])]),
]);

if (!browser) {
  console.log('\nSkipped the browser tests (e2e/*.spec.ts), since no browser was found.');
  console.log('Install Chromium or Chrome (on Debian: apt install chromium), or set CHROMIUM_PATH to one.');
  if (process.env.CI) process.exitCode = 1;
}
