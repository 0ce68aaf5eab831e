import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { readAddressList } from '@congress/core/console/fields';
import { consoleRoutes } from '@congress/core/contract/console';
import { eventually } from '../support/client';
import { seedCongress } from '../support/seedCongress';
import { CONGRESS, IMAGE, olga, server, setUp } from './support';

test('levels, pins, attachments and photos are published, and leave no file behind', async () => {
  const { congressId, ids, call, published } = await setUp();
  const level = await call('addLevel', '', {
    query: { name: 'Ground' },
    upload: IMAGE,
  });
  for (const x of [0.2, 0.7]) {
    await call('savePin', '', {
      body: {
        levelId: level.id,
        label: 'Łódź',
        kind: 'room',
        roomId: ids['Łódź'],
        x,
        y: 0.5,
      },
    });
  }
  await call('replaceLevelPlan', level.id, { upload: IMAGE });
  const poster = {
    query: { name: 'Poster.png', kind: 'poster' },
    upload: IMAGE,
  };
  const attachment = await call('addAttachment', 'Dosing', poster);
  await assert.rejects(call('addAttachment', randomUUID(), poster), {
    code: 'not_found',
  });
  const speaker = await call('saveSpeaker', '', {
    body: { name: 'Max', affiliation: '', bio: '', email: '' },
  });
  for (const id of [speaker.id, speaker.id, 'Eva Müller']) {
    await call('setSpeakerPhoto', id, { upload: IMAGE });
  }
  const { venue, talkById, speakerById } = await published();
  assert.ok(speakerById.get(speaker.id)?.photoId);
  assert.deepEqual(
    venue.pins.map(pin => pin.x),
    [0.7],
  );
  assert.equal(talkById.get(ids.Dosing!)?.attachments[0]?.name, 'Poster.png');

  await call('removeSpeakerPhoto', 'Eva Müller');
  await call('deleteSpeaker', speaker.id);
  await call('deleteAttachment', attachment.id);
  await call('deleteLevel', level.id);
  assert.deepEqual((await published()).venue.pins, []);
  assert.deepEqual(
    await server.context.db
      .selectFrom('files')
      .select('id')
      .where('congressId', '=', congressId)
      .execute(),
    [],
  );
});

test("tickets come from a pasted list, and a speaker's offers the faculty entry", async () => {
  const { ids, call } = await setUp();
  const { emails, wrong } = readAddressList(
    'Eva <E.Muller@Example.org>; a_b@example.org\nnobody\n\naxb@example.org',
  );
  assert.deepEqual(wrong, ['nobody']);
  assert.equal(
    (await call('issueTickets', '', { body: { emails, role: 'speaker' } }))
      .issued,
    3,
  );
  await eventually(() =>
    server.printed.some(line => line.includes('e.muller@example.org')),
  );
  const find = async (q: string) =>
    (await call('listTickets', '', { query: { q } })).tickets;
  assert.equal((await find('a_b')).length, 1);
  const [ticket] = await find('Müller');
  assert.equal(
    (await call('matchFaculty', ticket.id)).speakers[0].id,
    ids['Eva Müller'],
  );
  const socket = await (await server.user(ticket.email)).connect();
  await call('linkSpeaker', 'Eva Müller', { body: { email: ticket.email } });
  await socket.next('access.changed');
  assert.ok((await call('matchFaculty', ticket.id)).speakers[0].linked);
  await call('revokeTicket', ticket.id);
  assert.equal((await find('muller'))[0].status, 'revoked');
  await assert.rejects(call('revokeTicket', (await find('olga'))[0].id), {
    code: 'last_organizer',
  });
});

test(
  "a printed page has the session's title, time, room and code",
  { skip: Boolean(spawnSync('pdftoppm', ['-v']).error) && 'needs pdftoppm' },
  async () => {
    const { congressId, ids, published } = await setUp();
    await olga.call('setCancelled', {
      params: { congressId, id: ids.Posters! },
      body: { cancelled: true },
    });
    const reply = await olga.send('getQrCodes', {
      params: { congressId },
      query: { day: '2027-04-06' },
    });
    const input = Buffer.from(await reply.arrayBuffer());
    assert.match(
      String(execFileSync('pdftotext', ['-', '-'], { input })),
      /β-blockers ≥ 75[^]*09:00–10:00[^]*Łódź/,
    );
    const page = PNG.sync.read(
      execFileSync('pdftoppm', ['-png', '-r', '72', '-singlefile', '-'], {
        input,
      }),
    );
    assert.equal(
      jsQR(new Uint8ClampedArray(page.data), page.width, page.height)?.data,
      `${congressId}:${(await published()).sessions[0]?.qrCode}`,
    );
  },
);

test("every console route refuses an attendee and another congress's organizer", async () => {
  const { congressId, ids, call } = await setUp();
  const other = await seedCongress(server.context);
  const attendee = await server.member(congressId, 'ann@example.org');
  const rival = await server.member(
    other.congressId,
    'rival@example.org',
    'organizer',
  );
  const id = ids.Valves!;
  const body = {
    ...CONGRESS,
    ...(await call('getTalkFields', 'Dosing')),
    ...(await call('getSessionFields', id)),
    cancelled: true,
    direction: 'up',
    affiliation: '',
    bio: '',
    email: '',
    emails: ['x@example.org'],
    levelId: id,
    label: 'Pin',
    kind: 'booth',
    x: 0,
    y: 0,
    endDate: '2027-04-07',
  };
  for (const [name, route] of Object.entries(consoleRoutes)) {
    for (const user of [attendee, rival]) {
      const input = {
        params: { congressId, id },
        query: { name: 'File', kind: 'poster' },
        ...('body' in route && { body }),
        ...('upload' in route && { upload: IMAGE }),
      };
      await assert.rejects(
        user.call(name as any, input),
        { code: 'forbidden' },
        name,
      );
    }
  }
  await assert.rejects(
    rival.call('saveSession', {
      params: { congressId: other.congressId },
      body,
    }),
    { code: 'not_found' },
  );
});
