import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { layOutGrid } from '../src/programme/grid';
import { overlaps } from '../src/programme/programme';
import { HOUR, MINUTE } from '../src/time/zone';
import { smallProgramme } from './support/smallProgramme';

test('every session gets a block under its room, and no block covers another', () => {
  const slot = fc.tuple(
    fc.nat(40),
    fc.nat(12),
    fc.constantFrom('Hall 10', 'Hall 2', null),
  );
  fc.assert(
    fc.property(fc.array(slot, { minLength: 1, maxLength: 25 }), slots => {
      const { programme } = smallProgramme(
        slots.map(([start, length, roomId], n) => {
          const startsAt = Date.UTC(2027, 3, 6, 9, start * 5);
          const endsAt = startsAt + length * 5 * MINUTE;
          return { title: `${n}`, roomId, startsAt, endsAt };
        }),
      );
      const grid = layOutGrid(programme, programme.sessions, 15 * MINUTE);
      assert.equal(grid.blocks.length, slots.length);
      assert.deepEqual(
        [...new Set(grid.lanes)],
        ['Hall 2', 'Hall 10', null].filter(room =>
          slots.some(one => one[2] === room),
        ),
      );
      for (const block of grid.blocks) {
        assert.equal(grid.lanes[block.lane], block.session.roomId);
        assert.ok(block.endsAt - block.startsAt >= 15 * MINUTE);
        assert.ok(block.startsAt >= grid.startsAt);
        assert.ok(block.endsAt <= grid.hours.at(-1)! + HOUR);
        assert.deepEqual(
          grid.blocks.filter(
            one => one.lane === block.lane && overlaps(one, block),
          ),
          [block],
        );
      }
    }),
    { seed: 1 },
  );
});
