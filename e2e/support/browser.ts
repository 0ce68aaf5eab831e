import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import {
  chromium,
  type BrowserContextOptions,
  type Page,
} from 'playwright-core';
import { eventually } from '../../server/test/support/client';
import { REPOSITORY } from '../../server/test/support/programmes';
import {
  startTestServer,
  type TestServerOptions,
} from '../../server/test/support/testServer';

export function findChromium() {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => names.map(name => join(folder, name)));
  const path = process.env.CHROMIUM_PATH || onPath.find(existsSync);
  if (!path) {
    throw new Error(
      'Browser tests need Chromium. Install it (apt-get install chromium), or set CHROMIUM_PATH to it or to Chrome.',
    );
  }
  return path;
}

/** The real server with the web build, and a browser. */
export async function startApp({
  args = [],
  ...options
}: TestServerOptions & { args?: string[] } = {}) {
  const executablePath = findChromium();
  const server = await startTestServer({
    webRoot: join(REPOSITORY, 'app/dist'),
    ...options,
  });
  const browser = await chromium.launch({ executablePath, args });
  const url = `http://localhost:${server.port}/app/`;

  /** A fresh install on a phone-sized screen. */
  async function open(device: BrowserContextOptions = {}) {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'Europe/Vienna',
      ...device,
    });
    context.setDefaultTimeout(45_000);
    const page = await context.newPage();
    page.on('pageerror', error => console.error(error));
    await page.goto(url);
    return page;
  }

  async function signIn(page: Page, email: string) {
    await page.getByTestId('email-input').fill(email);
    await page.getByTestId('continue').click();
    await page.getByTestId('code-input').fill(
      await page
        .getByTestId('code-input')
        .waitFor()
        .then(() => eventually(() => server.lastCodeFor(email))),
    );
    await page.getByTestId('continue').click();
    await page.getByTestId('code-input').waitFor({ state: 'detached' });
  }

  return {
    server,
    browser,
    url,
    open,
    signIn,
    /** Signs in someone made with `server.member`, and opens their first congress. */
    async enter(email: string, device?: BrowserContextOptions) {
      const page = await open(device);
      await signIn(page, email);
      await page.getByTestId('congress-row').first().click();
      await page.getByTestId('tab-programme').waitFor();
      return page;
    },
    async close() {
      await browser.close();
      await server.close();
    },
  };
}

/** Waits until the app's files are stored, then cuts the network. */
export async function goOffline(page: Page) {
  await eventually(
    () =>
      page.evaluate(
        "navigator.serviceWorker.controller?.state === 'activated'",
      ),
    'the service worker',
    60_000,
  );
  await page.context().setOffline(true);
}

/** Opens an entry of the header menu by its route name. */
export async function openFromMenu(page: Page, route: string) {
  await page.getByTestId('menu').click();
  await page.getByTestId(`menu-${route}`).click();
}
