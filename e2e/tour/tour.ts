import type { BrowserContextOptions, Page } from 'playwright-core';
import { DEMO_ACCOUNTS } from '../../server/src/demo/accounts';
import type { SizeName } from '../../server/src/demo/sizes';
import { eventually } from '../../server/test/support/client';
import { startApp } from '../support/browser';
import { itinerary, shown, type Stop, type Visitor } from './stops';
import { seedWorld } from './world';

// Scripts for the page are strings, since tsx adds helpers to functions that a page lacks.

/** Most routes have no address, so the stack is driven through the `navigation` of its first screen. */
const NAVIGATION = `(() => {
  const root = document.getElementById('root');
  const container = root[Object.keys(root).find(key => key.startsWith('__reactContainer'))];
  for (const fibers = [container.stateNode.current]; fibers.length; ) {
    const { memoizedProps: props, sibling, child } = fibers.pop();
    if (props?.route && props.navigation?.popTo) return props.navigation;
    fibers.push(...[sibling, child].filter(Boolean));
  }
})()`;

/** Resolves with the time of the page's last change, once nothing loads, `testId` shows and some frames were still. */
export const settled = (testId?: string) => `new Promise((resolve, reject) => {
  const shows = selector => [...document.querySelectorAll(selector)].some(each => each.checkVisibility());
  const deadline = performance.now() + 60000;
  let stillFrames = 0, changedAt;
  const observer = new MutationObserver(() => { stillFrames = 0; });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
  (function look() {
    if (shows('[role=progressbar]') || !shows('${testId ? `[data-testid=${testId}]` : '[role=heading]'}')) stillFrames = 0;
    if (stillFrames === 1) changedAt = performance.now();
    if (stillFrames++ < 4 && performance.now() < deadline) return requestAnimationFrame(look);
    observer.disconnect();
    stillFrames > 4 ? resolve(changedAt) : reject(new Error('The screen never finished loading.'));
  })();
})`;

/** Closes a sheet, and returns to the first screen. */
export async function leave(page: Page) {
  if (await page.getByRole('dialog').count()) {
    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }
  await page.evaluate(`{
    const navigation = ${NAVIGATION};
    if (navigation.getState().index > 0) navigation.popToTop();
  }`);
  await page.evaluate(settled());
}

/** The script that opens a stop's route. */
export const opening = ({ route, params }: Stop) =>
  `${NAVIGATION}.navigate(...${JSON.stringify(params ? [route, params] : [route])})`;

export async function arrive(page: Page, stop: Stop, visitor: Visitor) {
  if (visitor !== 'newcomer') {
    await leave(page);
    await page.evaluate(opening(stop));
    await page.evaluate(settled());
  }
  for (const step of stop.steps ?? []) {
    await (typeof step === 'string' ? shown(page, step).click() : step(page));
  }
  if (stop.sheet) {
    await page.getByRole('dialog').waitFor();
  }
  await page.evaluate(settled(stop.shows));
  const route = await page.evaluate(
    `${NAVIGATION}.getState().routes.at(-1).name`,
  );
  if (route !== stop.route) {
    throw new Error(`${route} opened in place of ${stop.route}.`);
  }
}

/** The app with the demo congress, and the stops to make in it. With `now`, its first day is that one. */
export async function startTour({
  size = 'small',
  now,
}: { size?: SizeName; now?: string } = {}) {
  const app = await startApp({ now });
  const { server } = app;
  const world = await seedWorld(server, size);
  return {
    world,
    close: app.close,
    legs: itinerary(world, email =>
      eventually(() => server.lastCodeFor(email)),
    ),
    /** A device on which the visitor stands before their first stop. */
    async start(visitor: Visitor, device?: BrowserContextOptions) {
      const page = await app.open(device);
      if (now) {
        await page.clock.setSystemTime(server.context.now());
      }
      if (visitor !== 'newcomer') {
        await app.signIn(page, DEMO_ACCOUNTS[visitor].email);
        await shown(page, 'congress-row').click();
        await shown(page, 'programme-row').waitFor();
      }
      return page;
    },
  };
}
