import { once } from 'node:events';
import { createServer } from 'node:http';

import { chromium } from '@playwright/test';
import sirv from 'sirv';

import { findChromium } from '../findChromium.mjs';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Serves the web export in `directory` on loopback. Port 0 selects a free port. */
export async function serveExport(directory = 'dist', port = 0) {
  const server = createServer(sirv(directory, { single: true, dev: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return { baseURL: `http://127.0.0.1:${server.address().port}`, stopServer: () => server.close() };
}

export function launchChromium() {
  return chromium.launch({ executablePath: findChromium() });
}
