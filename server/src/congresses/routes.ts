import { groupBy } from '@congress/core/collections';
import { prepared } from '../database/prepared';
import type { Feature } from '../http/feature';
import { found } from '../refusal';

/** A row for each ticket, repeated for each faculty entry that is linked to its holder. */
const ticketsOf = prepared((db, userId: string) =>
  db
    .selectFrom('tickets')
    .innerJoin('congresses', 'congresses.id', 'tickets.congressId')
    .leftJoin('speakers', 'speakers.email', 'tickets.email')
    .select([
      'tickets.id',
      'tickets.congressId',
      'type',
      'role',
      'code',
      'status',
      'congresses.name',
      'startDate',
      'endDate',
      'timezone',
      'programmeVersion',
      'speakers.id as speakerId',
      'speakers.congressId as speaksAt',
    ])
    .where('userId', '=', userId)
    .orderBy('startDate', 'desc')
    .orderBy('congresses.createdAt', 'desc'),
);

export const congressFeature: Feature = ({ context: { db }, route }) => {
  route('listCongresses', async ({ userId }) => {
    const tickets = groupBy(await ticketsOf(db, userId), row => row.congressId);
    return {
      congresses: [...tickets].map(([id, rows]) => ({
        ...rows[0]!,
        id,
        ticket: rows[0]!,
        speakerIds: rows.flatMap(({ speakerId, speaksAt }) =>
          speakerId && speaksAt === id ? speakerId : [],
        ),
      })),
    };
  });

  route('getTicket', async ({ userId, params }) =>
    found(
      await db
        .selectFrom('tickets')
        .innerJoin('users', 'users.id', 'tickets.userId')
        .select([
          'tickets.id',
          'congressId',
          'type',
          'tickets.role',
          'code',
          'status',
          'users.name as holderName',
        ])
        .where('tickets.id', '=', params.ticketId)
        .where('userId', '=', userId)
        .executeTakeFirst(),
      'ticket',
    ),
  );
};
