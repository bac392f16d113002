// Draws every scene into screenshots/ and lists layout faults. Each option may be repeated:
//   npm run screenshots -- --scene home --width 320 --theme dark --lang de --text-scale 2
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { AppDriver } from './browser/AppDriver.mjs';
import { findLayoutFaults } from './browser/findLayoutFaults.mjs';
import { launchChromium, serveExport } from './browser/preview.mjs';
import { openScene, SCENES } from './browser/scenes.mjs';

const VIEWPORT_HEIGHTS = { 320: 568, 390: 844, 1024: 768 };
const DEFAULT_FONT_SIZE = 16;
// Lets a virtualized list fill the viewport.
const SETTLE_TIME_MS = 300;

const { values: options } = parseArgs({
  options: {
    scene: { type: 'string', multiple: true, default: Object.keys(SCENES) },
    width: { type: 'string', multiple: true, default: Object.keys(VIEWPORT_HEIGHTS) },
    theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    lang: { type: 'string', multiple: true, default: ['en'] },
    'text-scale': { type: 'string', multiple: true, default: ['1'] },
  },
});

const { baseURL, stopServer } = await serveExport();
const browser = await launchChromium();

async function captureScene({ name, width, language, textScale }) {
  const viewport = { width: Number(width), height: VIEWPORT_HEIGHTS[width] ?? 844 };
  const page = await browser.newPage({
    baseURL,
    viewport,
    locale: language,
    reducedMotion: 'reduce',
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', {
    fontSizes: { standard: DEFAULT_FONT_SIZE * textScale },
  });
  await openScene(new AppDriver(page, language), SCENES[name]);

  const variant = `${language}-${width}-${textScale * 100}`;
  for (const colorScheme of options.theme) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({ path: `screenshots/${variant}-${colorScheme}/${name}.png` });
  }
  for (const fault of await page.evaluate(findLayoutFaults)) {
    console.log(`${variant} ${name}: ${fault}`);
  }
  await page.close();
}

const jobs = options.scene.flatMap((name) =>
  options.width.flatMap((width) =>
    options.lang.flatMap((language) =>
      options['text-scale'].map((textScale) => ({ name, width, language, textScale })),
    ),
  ),
);

const pendingJobs = jobs.values();
async function runWorker() {
  for (const job of pendingJobs) {
    await captureScene(job).catch((error) => {
      console.error(`${JSON.stringify(job)} failed: ${error.message}`);
      process.exitCode = 1;
    });
  }
}

await Promise.all(Array.from({ length: availableParallelism() }, runWorker));
await browser.close();
stopServer();
console.log(`Drew ${jobs.length * options.theme.length} pictures in screenshots/`);
