// Renders every PNG in assets/. Usage: node assets/source/render.mjs <path to Chromium>
import { argv } from 'node:process';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

// Without the flag, Chromium refuses a file: URL as a CSS mask.
const browser = await chromium.launch({
  executablePath: argv[2],
  args: ['--allow-file-access-from-files'],
});
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
await page.goto(new URL('images.html', import.meta.url).href);

for (const section of await page.locator('section').all()) {
  const outputUrl = new URL(`../${await section.getAttribute('id')}.png`, import.meta.url);
  await section.screenshot({ path: fileURLToPath(outputUrl), omitBackground: true });
}
await browser.close();
