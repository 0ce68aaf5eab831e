import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import type { Page } from 'playwright-core';
import { DAY, toIso } from '@congress/core/time/zone';
import { postAnnouncement } from '../../server/src/announcements/announcements';
import { editProgramme } from '../../server/src/bundle/publish';
import { memberOf } from '../../server/src/chat/conversations';
import { storeMessage } from '../../server/src/chat/messages';
import { insertAll } from '../../server/src/database/insertAll';
import { saveUpload } from '../../server/src/files/uploads';
import { eventually } from '../../server/test/support/client';
import { REPOSITORY } from '../../server/test/support/programmes';
import { seedCongress } from '../../server/test/support/seedCongress';
import type { TestUser } from '../../server/test/support/testServer';
import { goOffline, startApp } from '../support/browser';
import { back, goHome, open, openTab, press, sees, write } from './pages';

const PICTURE = join(REPOSITORY, 'app/public/icon-192.png');

type Member = { user: TestUser; page: Page };

let app: Awaited<ReturnType<typeof startApp>>;
let congressId: string;
let day: string;
/** An organizer. */
let ana: Member;
/** An exhibitor who also speaks. */
let ben: Member;

before(async () => {
  app = await startApp();
  const { context, member } = app.server;
  day = toIso(Date.now() + 3 * DAY).slice(0, 10);
  ({ congressId } = await seedCongress(
    context,
    [
      {
        title: 'Opening',
        start: `${day}T08:00Z`,
        end: `${day}T09:00Z`,
        speakers: ['B. Müller'],
      },
    ],
    { timezone: 'UTC' },
  ));
  const plan = await saveUpload(context, createReadStream(PICTURE), {
    congressId,
    accept: 'image',
  });
  await editProgramme(context, congressId, async ({ db }) => {
    const levelId = randomUUID();
    await insertAll(db, 'levels', [
      { id: levelId, congressId, name: 'Ground', position: 0, fileId: plan.id },
    ]);
    await insertAll(db, 'pins', [
      {
        id: randomUUID(),
        congressId,
        levelId,
        roomId: null,
        kind: 'booth',
        label: 'E12',
        x: 0.5,
        y: 0.5,
      },
    ]);
    await db
      .updateTable('speakers')
      .set({ email: 'ben@example.org' })
      .execute();
  });
  const users = [
    await member(congressId, 'ana@example.org', 'organizer', {
      name: 'Ana Ruiz',
    }),
    await member(congressId, 'ben@example.org', 'exhibitor', {
      name: 'Ben Müller',
      affiliation: 'Charité',
    }),
  ];
  for (let index = 10; index < 45; index++) {
    await member(congressId, `${index}@example.org`, 'attendee', {
      name: `Delegate ${index}`,
    });
  }
  [ana, ben] = (await Promise.all(
    users.map(async user => ({ user, page: await app.enter(user.email) })),
  )) as [Member, Member];
});
after(() => app.close());

async function openBensProfile() {
  await openTab(ana.page, 'people');
  await ana.page.getByTestId('people-search').fill('muller');
  await ana.page.getByTestId('person-row').filter({ hasText: 'Ben' }).click();
}

const invite = (host: TestUser, guest: TestUser, time: string) =>
  host.call('requestMeeting', {
    body: {
      congressId,
      guestId: guest.id,
      startsAt: `${day}T${time}:00Z`,
      durationMin: 30,
      location: 'Foyer',
    },
  });

test('people are paged and filtered by role, and connect once the other side accepts', async () => {
  const { page } = ana;
  await openTab(page, 'people');
  await page.getByTestId('person-row').first().hover();
  await eventually(async () => {
    await page.mouse.wheel(0, 600);
    return page.getByText('Delegate 44').isVisible();
  });
  const filter = page.getByRole('checkbox', { name: 'Exhibitor' });
  await filter.click();
  await eventually(
    async () => (await page.getByTestId('person-row').count()) === 1,
  );
  await filter.click();

  await openBensProfile();
  await press(page, 'Connect');
  await sees(page, 'Request sent');
  await openTab(ben.page, 'people');
  await ben.page.getByTestId('connections').click();
  await press(ben.page.getByTestId('connections-received'), 'Accept');
  await sees(ben.page.getByTestId('connections-connected'), 'Ana Ruiz');
  await sees(page, 'Connected');
});

test('a member sets a photo, a booth and their faculty entry', async () => {
  const { page } = ben;
  await open(page, 'Settings');
  await page.getByText('Edit profile').click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photo' }).first().click();
  await (await chooser).setFiles(PICTURE);
  await sees(page, 'Remove photo');

  await press(page, 'Choose a booth');
  await page.getByTestId('booth-row').first().click();
  await sees(page, 'Remove booth');

  const faculty = page.getByTestId('faculty-form');
  await faculty.getByRole('textbox').last().fill('Cardiologist');
  await press(faculty, 'Save');
  await eventually(() =>
    app.server.context.db
      .selectFrom('speakers')
      .select('id')
      .where('bio', '=', 'Cardiologist')
      .executeTakeFirst(),
  );
  await sees(page, /^Saved$/);

  await openBensProfile();
  await sees(ana.page, 'Booth: E12');
  await ana.page
    .locator('img[src^="blob:"]')
    .last()
    .waitFor({ state: 'attached' });
});

test('acceptance 5: a request sent again after a lost reply arrives once and joins both agendas, and an overlap needs confirming', async () => {
  const { page } = ana;
  await openBensProfile();
  await press(page, 'Request meeting');
  await page.getByRole('radio', { name: '14:00' }).click();
  await page.getByRole('radio', { name: '14:15' }).click();
  await press(page, 'Choose a booth');
  await page.getByTestId('booth-row').click();
  await page.route(
    '**/meetings',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await press(page, 'Send request');
  await sees(page, "The server can't be reached");
  await press(page, 'Send request');
  await page.getByLabel('Place or booth').waitFor({ state: 'detached' });

  await open(ben.page, 'Meetings');
  const rows = ben.page.getByTestId('meeting-row');
  await press(rows, 'Accept');
  await rows.waitFor({ state: 'detached' });
  await invite(ana.user, ben.user, '14:30');
  await press(rows, 'Accept');
  await sees(ben.page, 'Meeting with Ana Ruiz, 14:15–14:45');
  await press(ben.page, 'Accept anyway');
  await rows.waitFor({ state: 'detached' });
  await ben.page.getByTestId('meetings-upcoming').click();
  assert.equal(await rows.count(), 2);
  assert.match(await rows.first().innerText(), /14:15–14:45\nE12/);

  await press(rows, 'Cancel meeting');
  await ben.page.getByTestId('confirm').click();
  await open(page, 'Meetings');
  await page.getByTestId('meetings-outgoing').click();
  await sees(page, 'Meeting cancelled');
  for (const [side, name] of [
    [ana, 'Ben Müller'],
    [ben, 'Ana Ruiz'],
  ] as const) {
    await openTab(side.page, 'agenda');
    await sees(side.page.getByTestId('agenda-row'), `Meeting with ${name}`);
  }
});

test("the day's 21st meeting request shows the limit and keeps what was typed", async () => {
  const { page, user } = ana;
  const guest = await app.server.user('10@example.org');
  await eventually(() =>
    invite(user, guest, '16:00').then(
      () => false,
      error => error.status === 429,
    ),
  );
  await openBensProfile();
  await press(page, 'Request meeting');
  await press(page, 'Booth: E12');
  await press(page, 'Send request');
  await sees(page, "You have sent today's 20 meeting requests.");
  assert.equal(await page.getByLabel('Place or booth').inputValue(), 'E12');
  await back(page);
  await page.getByTestId('confirm').click();
});

test('acceptance 8: a first message written offline shows Sending, then Sent, then Read', async () => {
  await openBensProfile();
  await press(ana.page, 'Message');
  await goOffline(ana.page);
  const message = await write(ana.page, ' <b>hello</b> ');
  await sees(message, 'Sending');
  await ana.page.context().setOffline(false);
  await sees(message, 'Sent');
  await openTab(ben.page, 'chats');
  await ben.page.getByTestId('chat-row').click();
  assert.match(
    (await ben.page.getByTestId('message').textContent())!,
    /^ <b>hello<\/b> /,
  );
  await sees(message, 'Read');
});

test('acceptance 7: a message shows in the open conversation of the other side', async () => {
  await openBensProfile();
  await press(ana.page, 'Message');
  await write(ana.page, 'Are you there?');
  await openTab(ben.page, 'chats');
  await ben.page.getByTestId('chat-row').click();
  await write(ben.page, 'I am');
  await sees(ana.page.getByTestId('message'), 'I am');
});

test('a block hides the chat and fails a message, which goes through after the block is lifted', async () => {
  await press(ben.page, 'Profile');
  await press(ben.page, 'Block');
  await ben.page.getByTestId('confirm').click();
  await sees(ben.page, 'You have blocked this person.');
  await openTab(ben.page, 'chats');
  await sees(ben.page, 'No chats yet');
  const [kept, dropped] = [
    await write(ana.page, 'Still there?'),
    await write(ana.page, 'Never mind'),
  ];
  await sees(kept, "This person can't be reached.");
  await press(dropped, 'Delete');
  await dropped.waitFor({ state: 'detached' });

  await open(ben.page, 'Settings');
  await ben.page.getByText('Blocked people').click();
  await press(ben.page, 'Unblock');
  await sees(ben.page, "You haven't blocked anyone");
  await press(kept, 'Try again');
  await openTab(ben.page, 'chats');
  await sees(ben.page.getByTestId('chat-row'), 'Still there?');
});

test('a long conversation opens at its end and loads earlier messages', async () => {
  const { id } = await ana.user.call('openConversation', {
    body: { congressId, personId: ben.user.id },
  });
  await goHome(ana.page);
  await app.server.context.write(async transaction => {
    const member = await memberOf(transaction.db, id, ana.user.id);
    for (let count = 1; count <= 55; count++) {
      await storeMessage(transaction, member, {
        clientId: randomUUID(),
        body: `Line ${count}`,
      });
    }
  });
  const { page } = ben;
  await page.getByTestId('chat-row').filter({ hasText: 'Line 55' }).click();
  await page.getByTestId('message').filter({ hasText: 'Line 55' }).hover();
  const scrollUpTo = (text: string) =>
    eventually(async () => {
      await page.mouse.wheel(0, -600);
      return page.getByText(text).isVisible();
    });
  await scrollUpTo('Earlier messages');
  await press(page, 'Earlier messages');
  await scrollUpTo('<b>hello</b>');
  assert.equal(await page.getByText('Earlier messages').count(), 0);
});

test('acceptance 12: an announcement is published, unread until opened, reworded and deleted', async () => {
  const { page } = ana;
  await open(ben.page, 'InfoCenter');
  await open(page, 'Console');
  await page.getByText('Announcements', { exact: true }).click();
  await page.getByLabel('Title', { exact: true }).fill('Hall B is closed');
  await page.getByLabel('Text', { exact: true }).fill('Use Hall C.');
  await page.getByTestId('announcement-pinned').click();
  await press(page, 'Publish');

  const row = ben.page.getByTestId('announcement-row');
  await press(row, /^Unread.*Pinned.*Hall B is closed/);
  await row.getByText('Unread').waitFor({ state: 'detached' });
  const published = page.getByTestId('published');
  await press(published, 'Edit');
  await published.getByLabel('Text', { exact: true }).fill('Use Hall D.');
  await press(published, 'Save');
  await sees(row, 'Use Hall D.');
  assert.match(await row.innerText(), /^Pinned/);
  await press(published, 'Delete');
  await page.getByTestId('confirm').click();
  await sees(ben.page, 'No announcements yet');
});

test('announcements for which the device has no room are fetched on request', async () => {
  await app.server.context.write(async transaction => {
    for (let count = 0; count < 16; count++) {
      await postAnnouncement(
        { ...transaction, now: transaction.now + count },
        congressId,
        {
          title: `News ${count}`,
          // Stored as JSON, each of these takes six characters.
          body: 'Text'.padEnd(5000, '\u0001'),
        },
      );
    }
  });
  const { page } = ana;
  await sees(page, 'News 15');
  assert.equal(await page.getByText('News 0').count(), 0);
  await press(page, 'Earlier announcements');
  await sees(page, 'News 0');
});
