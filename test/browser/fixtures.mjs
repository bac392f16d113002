import { test as base, expect } from '@playwright/test';

import { AppDriver } from '../../scripts/browser/AppDriver.mjs';
import { serveExport } from '../../scripts/browser/preview.mjs';

export { expect };

/** Runs in the page. A Lehmer generator makes the drawn exercises the same in every run. */
function seedMathRandom() {
  const MODULUS = 2 ** 31 - 1;
  let state = 1;
  Math.random = () => {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  };
}

/** Provides `app`. A test fails on any console error and on any request that leaves localhost. */
export const test = base.extend({
  previewUrl: [
    // Playwright requires a destructuring pattern here.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const { baseURL, stopServer } = await serveExport();
      await provide(baseURL);
      stopServer();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  app: async ({ page, baseURL }, provide) => {
    const errors = [];
    const externalRequests = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.message));
    await page.addInitScript(seedMathRandom);
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        externalRequests.push(route.request().url());
        return route.abort();
      },
    );

    await provide(new AppDriver(page));

    expect(errors).toEqual([]);
    expect(externalRequests).toEqual([]);
  },
});
