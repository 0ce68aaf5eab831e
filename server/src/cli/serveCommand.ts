import { resolve } from 'node:path';
import { Command } from 'commander';
import { Refusal } from '../refusal';
import {
  dataOption,
  isDemoFolder,
  withContext,
  type DataOptions,
} from './dataFolder';
import { LOOPBACK, portOption, serveUntilStopped } from './serving';

export const serveCommand = new Command('serve')
  .description('serve the API and the web app')
  .addOption(portOption())
  .option('--host <address>', 'the address to listen on', LOOPBACK)
  .addOption(dataOption())
  .action(async (options: DataOptions & { port: number; host: string }) => {
    if (isDemoFolder(options.data)) {
      throw new Refusal(
        'invalid',
        `${resolve(options.data)} is a demo folder. Run it with "demo", or choose another folder with --data.`,
      );
    }
    await withContext(
      options,
      context =>
        serveUntilStopped(context, options, ({ listening, app }) => {
          context.print(`Conference Congress is listening on ${listening}`);
          context.print(`Open the app at ${app}`);
          if (!context.settings.SMTP_URL) {
            context.print(
              "SMTP_URL isn't set, so no mail is sent and sign-in codes are printed here.",
            );
          }
        }),
      'create',
    );
  });
