import { randomUUID } from 'node:crypto';
import { inChunks } from '@congress/core/collections';
import { LANGUAGES, type Language, type Role } from '@congress/core/people';
import { lockCongress } from '../congresses/congresses';
import type { Transaction } from '../context';
import { insertAll, ROWS_A_STATEMENT } from '../database/insertAll';
import { queueMail } from '../mail/queue';
import { randomCode } from '../randomCode';
import { found, Refusal } from '../refusal';
import { lockClaims } from './claims';
import { ticketMail } from './ticketMail';

export interface TicketOrder {
  congressId: string;
  /** In the form that the contract's `email` field gives. */
  emails: readonly string[];
  /** Left out, a new ticket is an attendee's and a holder keeps their role. */
  role?: Role;
  type?: string;
  notify?: boolean;
}

const organizerCount = async ({ db }: Transaction, congressId: string) =>
  (
    await db
      .selectFrom('tickets')
      .select('id')
      .where('congressId', '=', congressId)
      .where('role', '=', 'organizer')
      .where('status', '!=', 'revoked')
      .execute()
  ).length;

async function keepingAnOrganizer<Result>(
  transaction: Transaction,
  congressId: string,
  change: (congressName: string) => Promise<Result>,
) {
  const { name } = await lockCongress(transaction, congressId);
  const before = await organizerCount(transaction, congressId);
  const result = await change(name);
  if (before > 0 && (await organizerCount(transaction, congressId)) === 0) {
    throw new Refusal(
      'last_organizer',
      `"${name}" would have no organizer left. Make someone else an organizer first.`,
      { congress: name },
    );
  }
  return result;
}

/** Someone with no account yet gets every language, since we don't know theirs. */
function mailFor(congressName: string, language: Language | undefined) {
  return language
    ? ticketMail[language](congressName)
    : {
        subject: ticketMail.en(congressName).subject,
        body: LANGUAGES.map(each => ticketMail[each](congressName).body).join(
          '\n\n* * *\n\n',
        ),
      };
}

/** Gives each address a valid ticket. One that it holds already keeps its code. */
export const issueTickets = (
  transaction: Transaction,
  { congressId, emails, role, type, notify = true }: TicketOrder,
) =>
  keepingAnOrganizer(transaction, congressId, async congressName => {
    const { db, now, emit } = transaction;
    await lockClaims(transaction);
    const counts = { issued: 0, updated: 0 };
    for (const chunk of inChunks([...new Set(emails)], ROWS_A_STATEMENT)) {
      const accounts = await db
        .selectFrom('users')
        .select(['id', 'email', 'language'])
        .where('email', 'in', chunk)
        .execute();
      const accountOf = new Map(
        accounts.map(account => [account.email, account]),
      );
      const held = await db
        .selectFrom('tickets')
        .select(['email', 'status'])
        .where('congressId', '=', congressId)
        .where('email', 'in', chunk)
        .execute();
      const statusOf = new Map(
        held.map(ticket => [ticket.email, ticket.status]),
      );
      if (held.length > 0) {
        await db
          .updateTable('tickets')
          .set({ role, type, status: 'valid' })
          .where('congressId', '=', congressId)
          .where('email', 'in', chunk)
          .execute();
      }
      const fresh = chunk.filter(email => !statusOf.has(email));
      await insertAll(
        db,
        'tickets',
        fresh.map(email => ({
          id: randomUUID(),
          congressId,
          email,
          userId: accountOf.get(email)?.id ?? null,
          type: type ?? '',
          role: role ?? 'attendee',
          code: randomCode(16),
          status: 'valid',
          boothPinId: null,
          createdAt: now,
        })),
      );
      accounts.forEach(account =>
        emit({ userId: account.id }, { type: 'access.changed' }),
      );
      if (notify) {
        const admitted = chunk.filter(
          email => (statusOf.get(email) ?? 'revoked') === 'revoked',
        );
        await queueMail(
          transaction,
          admitted.map(recipient => ({
            recipient,
            ...mailFor(congressName, accountOf.get(recipient)?.language),
          })),
        );
      }
      counts.issued += fresh.length;
      counts.updated += held.length;
    }
    return counts;
  });

export const revokeTicket = (
  transaction: Transaction,
  congressId: string,
  ticketId: string,
) =>
  keepingAnOrganizer(transaction, congressId, async () => {
    const { userId } = found(
      await transaction.db
        .updateTable('tickets')
        .set({ status: 'revoked' })
        .where('congressId', '=', congressId)
        .where('id', '=', ticketId)
        .returning('userId')
        .executeTakeFirst(),
      'ticket',
    );
    if (userId) {
      transaction.emit({ userId }, { type: 'access.changed' });
    }
  });
