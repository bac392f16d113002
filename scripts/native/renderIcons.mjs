// Renders the icon, adaptive icon, splash and favicon PNGs in assets/ from assets/icon.svg.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../findChromium.mjs';
import { PROJECT_ROOT } from './project.mjs';

const ASSETS_DIRECTORY = path.join(PROJECT_ROOT, 'assets');
const ICON_VIEW_BOX = '18 18 72 72';
const ADAPTIVE_VIEW_BOX = '0 0 108 108';

// `variant` holds class names that the style sheet in icon.svg defines.
const IMAGES = [
  { name: 'icon', size: 1024, viewBox: ICON_VIEW_BOX, variant: '' },
  { name: 'adaptive-icon', size: 1024, viewBox: ADAPTIVE_VIEW_BOX, variant: 'foreground' },
  {
    name: 'adaptive-icon-monochrome',
    size: 1024,
    viewBox: ADAPTIVE_VIEW_BOX,
    variant: 'monochrome',
  },
  { name: 'splash-icon', size: 1024, viewBox: ICON_VIEW_BOX, variant: 'round' },
  { name: 'splash-icon-dark', size: 1024, viewBox: ICON_VIEW_BOX, variant: 'round dark' },
  { name: 'favicon', size: 48, viewBox: ICON_VIEW_BOX, variant: 'round' },
];

async function renderImage(page, { name, size, viewBox, variant }) {
  await page.setViewportSize({ width: size, height: size });
  await page.locator('svg').evaluate(
    (svg, attributes) => {
      Object.entries(attributes).forEach(([key, value]) => svg.setAttribute(key, value));
    },
    { viewBox, class: variant },
  );
  await page.screenshot({ path: path.join(ASSETS_DIRECTORY, `${name}.png`), omitBackground: true });
  console.log(`assets/${name}.png (${size} × ${size})`);
}

const svgSource = readFileSync(path.join(ASSETS_DIRECTORY, 'icon.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage();
  await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svgSource}`);
  for (const image of IMAGES) {
    await renderImage(page, image);
  }
} finally {
  await browser.close();
}
