import type { Feature } from '../http/feature';
import { found } from '../refusal';

export const congressFeature: Feature = ({ context: { db }, route }) => {
  route('listCongresses', async ({ userId }) => {
    const rows = await db
      .selectFrom('tickets')
      .innerJoin('congresses', 'congresses.id', 'tickets.congressId')
      .select([
        'tickets.id',
        'congressId',
        'email',
        'type',
        'role',
        'code',
        'status',
        'name',
        'startDate',
        'endDate',
        'timezone',
        'programmeVersion',
      ])
      .where('userId', '=', userId)
      .orderBy('startDate', 'desc')
      .orderBy('congresses.createdAt', 'desc')
      .execute();
    const speakers = rows[0]
      ? await db
          .selectFrom('speakers')
          .select(['id', 'congressId'])
          .where('email', '=', rows[0].email)
          .execute()
      : [];
    return {
      congresses: rows.map(row => ({
        ...row,
        id: row.congressId,
        ticket: row,
        speakerIds: speakers
          .filter(speaker => speaker.congressId === row.congressId)
          .map(speaker => speaker.id),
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
