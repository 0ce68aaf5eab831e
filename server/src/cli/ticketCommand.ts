import { Command, Option } from 'commander';
import { ROLES, type Role } from '@congress/core/people';
import { Refusal } from '../refusal';
import { dataOption, withContext, type DataOptions } from './dataFolder';

async function readAddresses(given: string[]) {
  const { email } = await import('@congress/core/contract/fields');
  const entries = given.flatMap(text => text.split(/[\s,;]+/)).filter(Boolean);
  const wrong = entries.filter(entry => !email.safeParse(entry).success);
  if (wrong.length > 0 || entries.length === 0) {
    throw new Refusal(
      'invalid',
      `Not an e-mail address: "${wrong.join('", "')}". No ticket was issued.`,
    );
  }
  return entries.map(entry => email.parse(entry));
}

export const ticketCommand = new Command('ticket')
  .description('give people a ticket for a congress')
  .argument('<email...>', 'their e-mail addresses')
  .requiredOption('--congress <id>', 'the id that "import" printed')
  .addOption(
    new Option(
      '--role <role>',
      "without it, a new ticket is an attendee's and a holder keeps their role",
    ).choices(ROLES),
  )
  .addOption(dataOption())
  .action(
    async (
      given: string[],
      options: DataOptions & { congress: string; role?: Role },
    ) => {
      const emails = await readAddresses(given);
      const { issueTickets } = await import('../tickets/tickets');
      const { issued, updated } = await withContext(options, context =>
        context.write(transaction =>
          issueTickets(transaction, {
            congressId: options.congress,
            emails,
            role: options.role,
          }),
        ),
      );
      console.log(`Tickets issued: ${issued}. Already held: ${updated}.`);
    },
  );
