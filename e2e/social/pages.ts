import type { Locator, Page } from 'playwright-core';
import { eventually } from '../../server/test/support/client';
import { openFromMenu } from '../support/browser';

const visible = (locator: Locator) => locator.filter({ visible: true });
export const press = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true }).last().click();
export const sees = (within: Page | Locator, text: string | RegExp) =>
  visible(within.getByText(text)).first().waitFor();
export const back = (page: Page) => visible(page.getByTestId('back')).click();

export const goHome = (page: Page) =>
  eventually(
    async () => {
      const isHome = await page.getByTestId('tab-people').isVisible();
      if (!isHome) {
        await back(page);
      }
      return isHome;
    },
    'Home',
    60_000,
  );

export async function openTab(page: Page, name: string) {
  await goHome(page);
  await page.getByTestId(`tab-${name}`).click();
}

export async function open(page: Page, route: string) {
  await goHome(page);
  await openFromMenu(page, route);
}

export async function write(page: Page, body: string) {
  await page.getByTestId('message-input').fill(body);
  await page.getByTestId('message-send').click();
  return page.getByTestId('message').filter({ hasText: body.trim() });
}
