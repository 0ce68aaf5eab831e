import type { Page } from 'playwright-core';
import type { TestUser } from '../../server/test/support/testServer';

/** A session in Vienna, on a day of April 2027. */
export const session = (
  title: string,
  day: number,
  from: string,
  to: string,
  more = {},
) => ({
  title,
  room: 'Hall B',
  start: `2027-04-0${day}T${from}+02:00`,
  end: `2027-04-0${day}T${to}+02:00`,
  ...more,
});

/** Screens underneath stay in the page. */
export const shown = (page: Page, testID: string, text?: string | RegExp) =>
  page.getByTestId(testID).filter({ visible: true, hasText: text });

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

export async function starOnServer(user: TestUser, ids: string[]) {
  for (const id of ids) {
    await user.call('putStar', { params: { id } });
  }
}
