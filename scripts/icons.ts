// Draws the app's PNG icons from assets/icons/mark.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findBrowser } from './find-browser.mjs';

const mark = readFileSync('assets/icons/mark.svg', 'utf8');
const browser = await chromium.launch({ executablePath: findBrowser() });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });

// Android crops its icon to the middle two thirds. iOS shows the whole square, so the mark is larger there.
await page.setContent(`<body style="margin:0;overflow:hidden">${mark}`);
await page.screenshot({ path: 'assets/icons/mark.png', omitBackground: true });
await page.setContent(`<body style="margin:0;overflow:hidden;background:#0B5563"><div style="scale:1.4">${mark}`);
await page.screenshot({ path: 'assets/icons/icon.png' });
await browser.close();
