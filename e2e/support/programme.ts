import type { Locator, Page } from 'playwright-core';

export const row = (page: Page, text: string | RegExp) =>
  page.getByTestId('programme-row').filter({ hasText: text }).first();

export const starred = (entry: Locator) =>
  entry.locator('[data-testid=star][aria-checked=true]');

export async function star(entry: Locator) {
  await entry.getByTestId('star').click();
  await starred(entry).waitFor();
}
