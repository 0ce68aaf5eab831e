import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import jsQR from 'jsqr';
import type { Locator, Page } from 'playwright-core';
import { PNG } from 'pngjs';
import QRCode from 'qrcode';
import { sessionQrPayload } from '@congress/core/programme/qrPayload';
import { readKnowledge } from '../../server/src/assistant/knowledge';
import { savePin } from '../../server/src/console/floors';
import { seedDemoCongress } from '../../server/src/demo/seedDemoCongress';
import { revokeTicket } from '../../server/src/tickets/tickets';
import { eventually } from '../../server/test/support/client';
import { scratchFolder } from '../../server/test/support/scratch';
import { goOffline, openFromMenu, startApp } from '../support/browser';

const CAMERA = join(scratchFolder(), 'camera.y4m');
const app = await startApp({
  // Far from midnight, when the assistant's count starts again.
  now: '2027-04-01T08:00:00Z',
  args: [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${CAMERA}`,
  ],
});
after(() => app.close());
const { server } = app;
const { congressId } = await seedDemoCongress(server.context, {
  size: 'small',
  startDate: '2027-04-06',
});
const { programme } = await readKnowledge(server.context.db, congressId);
const [keynote, secondKeynote] = programme.sessions.filter(
  each => each.type === 'plenary',
);
const lecture = programme.talksBySession.get(keynote!.id)![0]!;
const slides = lecture.attachments[0]!;

async function enter(name: string, permissions: string[] = []) {
  const user = await server.member(congressId, `${name}@example.org`);
  const page = await app.enter(user.email, { permissions });
  await page.getByTestId('programme-row').first().waitFor();
  return { user, page };
}

const shown = (locator: Locator) => locator.filter({ visible: true });
const press = (page: Page, name: string) =>
  shown(page.getByRole('button', { name, exact: true })).click();
const sees = (page: Page, text: string) =>
  shown(page.getByText(text)).first().waitFor();

/** Through the search, since the list's first day depends on the date. */
async function openEntry(page: Page, code: string, title: string) {
  await page.getByTestId('programme-search').fill(code);
  await shown(page.getByTestId('programme-row').filter({ hasText: code }))
    .filter({ hasText: title })
    .first()
    .click();
}

/** Holds a printed code in front of the fake camera, as a video of one grey frame. */
function holdUp(payload: string) {
  const { modules } = QRCode.create(payload);
  const [side, cell, margin] = [480, 8, 10];
  const frame = Buffer.alloc(side * side * 1.5, 128);
  for (let pixel = 0; pixel < side * side; pixel++) {
    const [row, column] = [pixel / side, pixel % side].map(
      at => Math.floor(at / cell) - margin,
    ) as [number, number];
    const inside =
      Math.min(row, column) >= 0 && Math.max(row, column) < modules.size;
    frame[pixel] = inside && modules.get(row, column) ? 16 : 235;
  }
  const header = `YUV4MPEG2 W${side} H${side} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  writeFileSync(CAMERA, Buffer.concat([Buffer.from(header), frame]));
}

test('acceptance 4: the e-ticket shows offline, and its code decodes from a screenshot', async () => {
  const { user, page } = await enter('holder');
  const { ticket } = (await user.call('listCongresses')).congresses[0]!;
  await goOffline(page);
  await openFromMenu(page, 'Ticket');
  const { data, width, height } = PNG.sync.read(
    await page.getByTestId('ticket-code').screenshot(),
  );
  assert.equal(
    jsQR(new Uint8ClampedArray(data), width, height)?.data,
    ticket.code,
  );
  await sees(page, 'holder');
  await shown(page.getByTestId('last-sync'))
    .getByText(/\d:\d\d/)
    .waitFor();

  await server.context.write(transaction =>
    revokeTicket(transaction, congressId, ticket.id),
  );
  await page.context().setOffline(false);
  await page.getByTestId('ticket-code').waitFor({ state: 'detached' });
  await sees(page, 'Revoked — contact organizer');
  await page.context().close();
});

test('acceptance 9: a printed code opens its session, and another is rejected', async () => {
  holdUp(sessionQrPayload(keynote!.id, keynote!.qrCode));
  const { page } = await enter('scanner', ['camera']);
  await goOffline(page);
  await openFromMenu(page, 'Scanner');
  await sees(page, 'Not a session of this congress');
  await page.evaluate(
    'window.stream = document.querySelector("video").srcObject',
  );
  await press(page, 'Back');
  await eventually(() => page.evaluate('!window.stream.active'));

  holdUp(sessionQrPayload(congressId, keynote!.qrCode));
  await openFromMenu(page, 'Scanner');
  await page.getByTestId('session-summary').getByText(keynote!.title).waitFor();

  await press(page, 'Back');
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await openFromMenu(page, 'Scanner');
  await sees(page, 'The camera is turned off for this app');
  await page.context().close();
});

test('acceptance 10: the assistant answers with cards, and refuses the 31st question', async () => {
  const { user, page } = await enter('asker');
  for (let count = 0; count < 29; count++) {
    await user.call('askAssistant', {
      body: { congressId, question: 'hello' },
    });
  }
  await openFromMenu(page, 'Assistant');
  const input = page.getByTestId('assistant-input');
  await input.fill('plenaries on day 2');
  await press(page, 'Ask');
  await page
    .getByTestId('assistant-card')
    .getByText(secondKeynote!.title)
    .click();
  await page
    .getByTestId('session-summary')
    .getByText(secondKeynote!.title)
    .waitFor();
  await press(page, 'Back');
  assert.equal(await page.getByTestId('assistant-card').count(), 1);

  await input.fill('workshops');
  await press(page, 'Ask');
  await sees(page, 'You have asked 30 questions today.');
  assert.equal(await input.inputValue(), 'workshops');
  await page.context().setOffline(true);
  await sees(page, 'The assistant needs a connection.');
  assert.equal(await input.isEditable(), false);
  await page.context().close();
});

test("acceptance 11: a session's room opens the floorplan on its level, highlighted", async () => {
  const { pins, levels } = programme.venue;
  const pin = pins.find(each => each.roomId && each.levelId === levels[1]!.id)!;
  const session = programme.sessions.find(each => each.roomId === pin.roomId)!;
  const { page } = await enter('walker');
  await openEntry(page, session.code!, session.title);
  await page.getByTestId('session-room').click();
  const marker = page.getByTestId('pin-highlighted');
  assert.equal(await marker.getAttribute('aria-label'), pin.label);
  assert.ok(
    await page.getByRole('checkbox', { name: levels[1]!.name }).isChecked(),
  );

  const picture = async () => (await page.getByTestId('zoomed').boundingBox())!;
  await eventually(async () => (await picture()).width > 390);
  const [plan, box] = [await picture(), (await marker.boundingBox())!];
  assert.ok(box.x >= 0 && box.x + box.width <= 390);
  assert.ok(Math.abs(box.x + box.width / 2 - plan.x - pin.x * plan.width) < 2);
  assert.ok(
    Math.abs(box.y + box.height / 2 - plan.y - pin.y * plan.height) < 2,
  );

  await press(page, 'Zoom out');
  await eventually(async () => (await picture()).width < plan.width);
  const { width } = await picture();
  const device = await page.context().newCDPSession(page);
  for (const spread of [20, 30, 40, 60, 80, 100]) {
    await device.send('Input.dispatchTouchEvent', {
      type: spread === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map(side => ({ x: 195 + side * spread, y: 500 })),
    });
    await page.evaluate('new Promise(requestAnimationFrame)');
  }
  await device.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await eventually(async () => (await picture()).width > width * 1.2);

  await shown(page.getByRole('searchbox')).fill('audit');
  await press(page, `Auditorium ${levels[0]!.name}`);
  await marker.and(page.getByLabel('Auditorium')).waitFor();
  await page.context().close();
});

test('among crowded pins, a tap chooses the nearest', async () => {
  const levelId = programme.venue.levels[0]!.id;
  const booths = ['Z1', 'Z2', 'Z3'];
  for (const [index, label] of booths.entries()) {
    await savePin(server.context, congressId, {
      levelId,
      label,
      kind: 'booth',
      roomId: '',
      x: 0.48 + index * 0.02,
      y: 0.02,
    });
  }
  const { page } = await enter('visitor');
  await openFromMenu(page, 'Floorplan');
  for (const name of booths) {
    const box = (await page.getByRole('button', { name }).boundingBox())!;
    await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
    await page.getByRole('status').getByText(name).waitFor();
  }
  await page.getByRole('button', { name: 'Z1' }).press('Enter');
  await page.getByRole('status').getByText('Z1').waitFor();
  await page.context().close();
});

test('slides open again offline, and a poster once the app is online', async () => {
  const { page } = await enter('reader');
  await openEntry(page, lecture.number!, lecture.title);
  const attachment = shown(page.getByRole('button', { name: slides.name }));
  await attachment.click();
  await sees(page, 'Page 1 of');
  await press(page, 'Back');
  await goOffline(page);
  await attachment.click();
  await press(page, 'Next page');
  await sees(page, 'Page 2 of');
  const { data } = PNG.sync.read(await page.getByTestId('zoomed').screenshot());
  assert.ok(new Set(data).size > 20);

  await press(page, 'Back');
  await press(page, 'Back');
  const poster = [...programme.talkById.values()].find(
    talk => talk.board && talk.attachments[0],
  )!;
  await openEntry(page, poster.number!, poster.title);
  await shown(
    page.getByRole('button', { name: poster.attachments[0]!.name }),
  ).click();
  await shown(
    page.getByText('Available when online', { exact: true }),
  ).waitFor();
  await page.context().setOffline(false);
  await page.getByTestId('zoomed').waitFor();
  await page.context().close();
});

test('a passkey signs in, until its account is deleted', async () => {
  const { user, page } = await enter('keyholder');
  const device = await page.context().newCDPSession(page);
  await device.send('WebAuthn.enable');
  await device.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await openFromMenu(page, 'Settings');
  await press(page, 'Add a passkey');
  await page.getByTestId('passkey-row').waitFor();
  await press(page, 'Sign out');
  const passkeyButton = page.getByRole('button', {
    name: 'Sign in with a passkey',
  });
  await page.getByTestId('confirm').click();
  await passkeyButton.click();
  await page.getByTestId('congress-row').click();

  await openFromMenu(page, 'Settings');
  await press(page, 'Delete account');
  await page.getByTestId('confirm').click();
  await passkeyButton.click();
  await sees(page, 'This passkey belongs to no account here.');
  await assert.rejects(user.call('getProfile'), { status: 401 });
  await page.context().close();
});
