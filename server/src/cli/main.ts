import { Command } from 'commander';
import { version } from '../../../package.json';
import { Refusal } from '../refusal';
import { backupCommand } from './backupCommand';
import { demoCommand } from './demoCommand';
import { exportCommand } from './exportCommand';
import { importCommand } from './importCommand';
import { openApiCommand } from './openApiCommand';
import { restoreCommand } from './restoreCommand';
import { serveCommand } from './serveCommand';
import { ticketCommand } from './ticketCommand';

// Each command imports the database, the server and the readers inside its action, so --help is instant.
const COMMANDS = [
  demoCommand,
  serveCommand,
  importCommand,
  exportCommand,
  ticketCommand,
  backupCommand,
  restoreCommand,
  openApiCommand,
];

/** A refusal, and what the system or SQLite says of a full disk or a damaged file, need no stack. */
function describeFailure(error: unknown) {
  if (
    error instanceof Refusal ||
    (error instanceof Error && 'syscall' in error)
  ) {
    return error.message;
  }
  return error instanceof Error && error.name === 'SqliteError'
    ? `The database failed: ${error.message}.`
    : error;
}

const program = new Command('conference-congress')
  .description('Runs the server of the Conference Congress app.')
  .version(version);
COMMANDS.forEach(command => program.addCommand(command));

// `export | head` closes the pipe early, which is no fault.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') {
    throw error;
  }
});

try {
  await program.parseAsync();
} catch (error) {
  console.error(describeFailure(error));
  process.exitCode = 1;
}
